# Templates for questions about the user's own role, CV and advert. `{subject}` is filled in.
role:
  - {type: motivational, text: "Your target role is {subject}. Why do you want to do this work?"}
  - {type: motivational, text: "Your target role is {subject}. Why should we hire you ahead of other applicants?"}
  - {type: motivational, text: "Your target role is {subject}. What do you hope to learn in your first year, and why?"}
cv_experience:
  - {type: competency, text: "Your CV mentions that you {subject}. What was the hardest part, and how did you handle it?"}
  - {type: competency, text: "Your CV mentions that you {subject}. What did you do yourself, and what came of it?"}
  - {type: competency, text: "Your CV mentions that you {subject}. Talk me through a decision you made there, and why."}
cv_skill:
  - {type: competency, text: "Your CV mentions {subject}. Tell me about a time you used that in practice, and what came of it."}
advert_skill:
  - {type: competency, text: "The advert mentions {subject}. Tell me about your most relevant experience, and what you did."}
advert_duty:
  - {type: competency, text: "The advert says you will {subject}. Tell me about a time you did something similar."}
# An advert's sentences that start with these invite or reward the reader. They are not duties.
non_duty_verbs: apply, join, get, find, start, contact, email, visit, call, send, note, read, learn, become, see, submit, report
# A CV line that starts with one of these is passive, or has no work in it to ask about.
non_work_verbs: >-
  involved, based, required, tasked, employed, seconded, promoted, selected, awarded, exposed, interested, left,
  spent, watched, observed, shadowed, attended, gained, learned, learnt, received, became, enjoyed, felt, got
# A question that quoted one of these would sound like mockery.
informal_words: stuff, things, etc, sometimes, whatever, loads
