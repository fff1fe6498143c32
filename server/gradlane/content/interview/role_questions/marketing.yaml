marketing_executive:
  technical:
    - How would you plan a campaign for a new product?
    - How would you measure the return on a campaign?
  situational:
    - Your campaign is halfway through its budget and well below target. What would you do?
  competency:
    - Tell me about a time you promoted something to a specific audience.
  commercial_awareness:
    - Which recent campaign impressed you, and why did it work for the brand?
digital_marketer:
  technical:
    - How would you improve a page's ranking in search results?
    - How would you design an A/B test for an e-mail?
  situational:
    - The cost of each sale from your adverts doubles in a week. What would you do?
  competency:
    - Tell me about a time you used data to grow an online audience.
  commercial_awareness:
    - How are privacy rules changing the advertising industry?
pr_executive:
  technical:
    - What makes a press release newsworthy?
    - How would you measure the success of a PR campaign?
  situational:
    - A journalist rings about a damaging story and wants a comment in ten minutes. What would you do?
  competency:
    - Tell me about a time you persuaded someone to cover or share a story.
  commercial_awareness:
    - Which company has handled a recent crisis well or badly, and why?
market_researcher:
  technical:
    - How would you avoid bias when you write a survey?
    - When would you use a focus group instead of a survey?
  situational:
    - A client wants to draw a firm conclusion from a very small sample. What would you do?
  competency:
    - Tell me about a time your research revealed something unexpected.
  commercial_awareness:
    - Which consumer trend should brands pay more attention to?
