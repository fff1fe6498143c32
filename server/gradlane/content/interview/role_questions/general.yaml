general_graduate:
  technical:
    - How would you research a subject you knew nothing about and summarise it in one page?
    - How would you check a spreadsheet before sending it to a manager?
  situational:
    - You are placed in a department that you would not have chosen. What would you do?
  competency:
    - Tell me about a time you applied something from your degree to a real problem.
  commercial_awareness:
    - What can graduates offer a business that experienced staff cannot?
