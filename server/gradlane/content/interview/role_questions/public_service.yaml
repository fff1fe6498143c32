policy_adviser:
  technical:
    - How would you structure a one-page briefing for a minister?
    - How would you evaluate whether a policy has worked?
  situational:
    - A minister favours an option that the evidence does not support. What would you do?
  competency:
    - Tell me about a time you weighed conflicting views to make a recommendation.
  commercial_awareness:
    - Which government policy would you change, and what would the trade-offs be?
economist:
  technical:
    - What is a market failure, and when should a government intervene?
    - How would you estimate the causal effect of a policy?
  situational:
    - A colleague quotes your estimate without its uncertainty. What would you do?
  competency:
    - Tell me about a time you explained an economic idea to a non-specialist.
  commercial_awareness:
    - Why has productivity grown so slowly in the UK economy?
social_worker:
  technical:
    - How would you assess the risk to a child or a vulnerable adult?
    - What does strengths-based practice mean?
  situational:
    - A parent refuses to let you in on a home visit. What would you do?
  competency:
    - Tell me about a time you built trust with someone who did not want your help.
  commercial_awareness:
    - How does the cost of living affect the demand for social care?
town_planner:
  technical:
    - What is a material consideration in a planning decision?
    - How would you assess an application for new housing?
  situational:
    - Residents angrily oppose a scheme that meets planning policy. What would you do?
  competency:
    - Tell me about a time you balanced the interests of different groups.
  commercial_awareness:
    - What is the main obstacle to meeting the demand for housing?
police_officer:
  technical:
    - What makes the use of a police power proportionate?
    - How would you preserve evidence at the scene of a crime?
  situational:
    - You see a colleague use more force than seems necessary. What would you do?
  competency:
    - Tell me about a time you calmed a confrontation.
  commercial_awareness:
    - What is the biggest challenge to public trust in policing?
charity_officer:
  technical:
    - How would you measure the impact of a charity's project?
    - What makes a funding application persuasive?
  situational:
    - A donor offers a large gift with conditions that conflict with the charity's aims. What would you do?
  competency:
    - Tell me about a time you motivated volunteers.
  commercial_awareness:
    - How is the cost of living affecting the charity sector?
