primary_teacher:
  technical:
    - How would you teach early reading to a class of mixed ability?
    - How do you check that every child has understood a lesson?
  situational:
    - A child tells you something that makes you worry for their safety. What would you do?
  competency:
    - Tell me about a lesson or activity that you adapted when it was not working.
  commercial_awareness:
    - What is the biggest challenge facing primary schools?
secondary_teacher:
  technical:
    - How would you plan a lesson on a topic that pupils often misunderstand?
    - Explain the difference between formative and summative assessment.
  situational:
    - A pupil repeatedly disrupts your lesson. What would you do?
  competency:
    - Tell me about a time you motivated a young person who had given up.
  commercial_awareness:
    - What can schools do about the rise in persistent absence?
teaching_assistant:
  technical:
    - How would you support a pupil without making them depend on you?
    - How would you adapt an activity for a pupil with additional needs?
  situational:
    - A pupil becomes distressed and refuses to enter the classroom. What would you do?
  competency:
    - Tell me about a time you helped a child to understand something difficult.
  commercial_awareness:
    - How do funding pressures affect the support that schools can give?
