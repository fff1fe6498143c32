project_manager:
  technical:
    - What is a critical path, and why does it matter?
    - How would you identify and manage the risks in a project?
  situational:
    - Your sponsor adds to the scope but will not move the deadline. What would you do?
  competency:
    - Tell me about a time you brought a late project back on schedule.
  commercial_awareness:
    - Why do projects that finish on time still fail to benefit a business?
supply_chain_analyst:
  technical:
    - How would you decide how much safety stock to hold?
    - How would you forecast the demand for a new product?
  situational:
    - A key supplier tells you that a delivery will be three weeks late. What would you do?
  competency:
    - Tell me about a time you used data to improve a plan.
  commercial_awareness:
    - How should businesses balance cost against resilience in their supply chains?
procurement_officer:
  technical:
    - How would you compare bids from several suppliers?
    - What is the total cost of ownership?
  situational:
    - Your only supplier of a vital part demands a large price rise. What would you do?
  competency:
    - Tell me about a time you negotiated a better deal.
  commercial_awareness:
    - How do sustainability rules affect the way businesses choose suppliers?
operations_manager:
  technical:
    - Which measures would you use to run a busy operation?
    - How would you plan staffing when demand varies?
  situational:
    - A third of your team calls in sick on your busiest day. What would you do?
  competency:
    - Tell me about a time you led a team through a busy period.
  commercial_awareness:
    - How can a business respond to rising labour costs?
events_coordinator:
  technical:
    - How would you build the budget for an event?
    - What belongs in an event's risk assessment?
  situational:
    - Your main speaker cancels on the morning of the event. What would you do?
  competency:
    - Tell me about an event you organised and what you would change.
  commercial_awareness:
    - How can an event prove its value to sponsors when budgets are tight?
