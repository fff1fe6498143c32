# Templates for questions about the user's own role, CV and advert. `{subject}` is filled in.
role:
  - {type: motivational, text: "You are aiming for {subject} roles. Why do you want to do this work?"}
  - {type: motivational, text: "Why should we hire you ahead of other applicants for {subject} roles?"}
  - {type: motivational, text: "What do you hope to learn in your first {subject} role, and why?"}
cv_experience:
  - {type: competency, text: "Your CV mentions that you {subject}. What was the hardest problem you solved along the way?"}
  - {type: competency, text: "Your CV mentions that you {subject}. What did you do yourself, and what came of it?"}
  - {type: competency, text: "Your CV mentions that you {subject}. Talk me through a decision you made there, and why."}
cv_skill:
  - {type: competency, text: "Your CV mentions {subject}. Tell me about a time you used that skill, and what came of it."}
advert_skill:
  - {type: competency, text: "The advert mentions {subject}. Tell me about a time you used that skill."}
advert_duty:
  - {type: competency, text: "The advert says you will {subject}. Tell me about a time you did something similar."}
# An advert's sentences that start with these invite or reward the reader. They are not duties.
non_duty_verbs: apply, join, get, find, start, contact, email, visit, call, send, note, read, learn, become, see, submit, report
