instructions: >-
  You are a graduate in your first year at work. Read the situation, then choose the most effective action
  and the least effective action. Judge each action as it is written, using only the information given.
topics:
  - id: teamwork
    label: Teamwork
  - id: communication
    label: Communication
  - id: integrity
    label: Integrity
  - id: planning
    label: Planning and prioritising
  - id: client_focus
    label: Client focus
  - id: adaptability
    label: Adaptability and learning
