solicitor:
  technical:
    - What makes a contract legally binding?
    - Explain the difference between a warranty and an indemnity.
  situational:
    - You realise that you have sent a confidential document to the other side. What would you do?
  competency:
    - Tell me about a time you turned detailed research into clear advice.
  commercial_awareness:
    - What is the biggest threat to the way law firms make money?
paralegal:
  technical:
    - How would you organise a large bundle of documents for a hearing?
    - What is legal professional privilege?
  situational:
    - A client asks you for legal advice while your supervisor is away. What would you do?
  competency:
    - Tell me about a time you kept accurate records against a strict deadline.
  commercial_awareness:
    - How is technology changing what clients will pay for in legal services?
barrister:
  technical:
    - What makes a cross-examination effective?
    - Explain the difference between the burden and the standard of proof.
  situational:
    - You find an authority that damages your client's case on the morning of the hearing. What would you do?
  competency:
    - Tell me about a time you persuaded an audience of a position you did not share.
  commercial_awareness:
    - How do court backlogs affect clients and the legal profession?
compliance_analyst:
  technical:
    - What is customer due diligence for?
    - What signs might suggest money laundering?
  situational:
    - A senior manager asks you to approve a client before the checks are complete. What would you do?
  competency:
    - Tell me about a time you persuaded people to follow a rule they disliked.
  commercial_awareness:
    - How can good compliance give a business an advantage?
