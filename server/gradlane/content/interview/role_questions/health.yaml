nurse:
  technical:
    - How would you recognise that a patient is deteriorating?
    - What makes a clinical handover safe?
  situational:
    - You realise that a patient has been given the wrong dose. What would you do?
  competency:
    - Tell me about a time you spoke up for a patient.
  commercial_awareness:
    - What is the biggest challenge facing nursing in the NHS?
pharmacist:
  technical:
    - What do you check when you screen a prescription?
    - How would you counsel a patient who is starting an anticoagulant?
  situational:
    - A prescriber dismisses your concern about a dose. What would you do?
  competency:
    - Tell me about a time you prevented an error by checking carefully.
  commercial_awareness:
    - How is independent prescribing changing the pharmacy sector?
physiotherapist:
  technical:
    - How would you assess a patient with new lower back pain?
    - How would you set rehabilitation goals with a patient?
  situational:
    - A patient refuses to get out of bed the day after surgery. What would you do?
  competency:
    - Tell me about a time you motivated someone to keep to a programme.
  commercial_awareness:
    - How can physiotherapy reduce the pressure on the NHS?
assistant_psychologist:
  technical:
    - What is a formulation, and how does it differ from a diagnosis?
    - How would you measure whether an intervention is helping?
  situational:
    - A client tells you that they have been thinking of harming themselves. What would you do?
  competency:
    - Tell me about a time you built trust with someone in distress.
  commercial_awareness:
    - What is the biggest challenge facing mental health services?
doctor:
  technical:
    - How would you assess an acutely unwell patient?
    - How do you assess whether a patient has the capacity to consent?
  situational:
    - You are called to two unwell patients at the same time. What would you do?
  competency:
    - Tell me about a time you learned from a clinical mistake or near miss.
  commercial_awareness:
    - How will an ageing population change the demands on the NHS?
healthcare_manager:
  technical:
    - How would you find the cause of a growing waiting list?
    - How would you measure the quality of a hospital service?
  situational:
    - Clinicians oppose a change that you have been asked to introduce. What would you do?
  competency:
    - Tell me about a time you improved a service for the people who used it.
  commercial_awareness:
    - How should the NHS balance prevention against urgent demand?
