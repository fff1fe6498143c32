graphic_designer:
  technical:
    - How do you create a clear visual hierarchy?
    - What changes when you design for print instead of a screen?
  situational:
    - A client rejects your design and cannot say why. What would you do?
  competency:
    - Tell me about a design that you changed after criticism.
  commercial_awareness:
    - Which recent rebrand worked for the company, and why?
ux_designer:
  technical:
    - How would you run a usability test?
    - How would you make a design accessible?
  situational:
    - A stakeholder wants to skip user research to save time. What would you do?
  competency:
    - Tell me about a time research proved your design wrong.
  commercial_awareness:
    - How does good design affect a company's revenue?
journalist:
  technical:
    - How would you verify a claim that is spreading on social media?
    - What is defamation, and what are the main defences?
  situational:
    - A source asks to withdraw a quote just before publication. What would you do?
  competency:
    - Tell me about a story that you found and researched yourself.
  commercial_awareness:
    - How can the news industry persuade readers to pay?
copywriter:
  technical:
    - What makes a headline effective?
    - How would you learn a brand's tone of voice?
  situational:
    - A client wants you to make a claim that they cannot support. What would you do?
  competency:
    - Tell me about a time you rewrote something to suit its audience.
  commercial_awareness:
    - How is generative AI changing the market for copywriting?
editorial_assistant:
  technical:
    - Explain the difference between copy-editing and proofreading.
    - How would you assess a manuscript from a new author?
  situational:
    - An author misses a deadline and stops replying. What would you do?
  competency:
    - Tell me about a time you caught an error before publication.
  commercial_awareness:
    - Which trend is changing the publishing industry most?
media_producer:
  technical:
    - How would you plan a one-day shoot on a small budget?
    - What rights must be cleared before a programme is released?
  situational:
    - A contributor drops out an hour before recording. What would you do?
  competency:
    - Tell me about something you produced from the first idea to the final edit.
  commercial_awareness:
    - How has streaming changed the economics of the media industry?
architectural_assistant:
  technical:
    - How does a site analysis shape a design?
    - How would you reduce a building's energy use through its design?
  situational:
    - You notice an error in drawings that have already gone to the contractor. What would you do?
  competency:
    - Tell me about a design that you developed in response to criticism.
  commercial_awareness:
    - How is the move towards retrofit changing the market for architects?
