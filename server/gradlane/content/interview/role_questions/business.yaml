management_consultant:
  technical:
    - How would you estimate the number of coffees sold in London each day?
    - How would you find out why a retailer's profit is falling?
  situational:
    - A client's staff are reluctant to share information with you. What would you do?
  competency:
    - Tell me about a time you broke a vague problem into parts you could solve.
  commercial_awareness:
    - Why do clients pay for consultants when they have their own staff?
business_analyst:
  technical:
    - How would you gather the requirements for a new system?
    - Explain the difference between functional and non-functional requirements.
  situational:
    - Two stakeholders give you requirements that conflict. What would you do?
  competency:
    - Tell me about a time you mapped a process and improved it.
  commercial_awareness:
    - Why do so many technology projects fail to deliver value for a business?
hr_adviser:
  technical:
    - What makes a disciplinary process fair?
    - How would you measure whether staff are engaged?
  situational:
    - An employee reports bullying but asks you to do nothing. What would you do?
  competency:
    - Tell me about a time you handled a sensitive matter in confidence.
  commercial_awareness:
    - Which change in employment law will affect employers most?
recruitment_consultant:
  technical:
    - How would you find candidates for a role that is hard to fill?
    - How would you assess a candidate in a ten-minute call?
  situational:
    - Your candidate gets a counter-offer the day before they are due to start. What would you do?
  competency:
    - Tell me about a time you kept going after repeated rejection.
  commercial_awareness:
    - How does a slowing job market affect a recruitment business?
sales_executive:
  technical:
    - How would you qualify a new sales lead?
    - How would you prepare for a first call with a prospect?
  situational:
    - A customer says that a competitor is a fifth cheaper. How would you respond?
  competency:
    - Tell me about a time you persuaded someone who had already said no.
  commercial_awareness:
    - How are buyers' habits changing the way companies sell?
property_surveyor:
  technical:
    - What are the main methods of valuing a property?
    - What is a yield, and what makes it rise or fall?
  situational:
    - A client presses you to raise your valuation. What would you do?
  competency:
    - Tell me about a time you negotiated on someone else's behalf.
  commercial_awareness:
    - How has hybrid working affected the commercial property market?
