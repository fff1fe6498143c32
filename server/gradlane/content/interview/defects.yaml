# Faults that limit an answer's rating, most serious first. `summary` completes "2 of your answers ...".
# An answer with an `is_disqualifying` defect gets no strengths, and an outline in place of a rewrite.
empty:
  max_rating: 1
  is_disqualifying: true
  improvement: There is no answer here to assess. Even a rough first attempt will get you useful feedback.
  summary: had nothing to assess
too_short:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” gives an interviewer nothing to assess. Answer the question, then back it up."
  summary: gave too little to assess
  follow_up: Could you tell me more? Take your time.
gibberish:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” does not read as sentences. If it was transcribed wrongly, correct the text and try again."
  summary: could not be understood
refusal:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” ends the conversation. Ask for a moment to think, then offer the nearest thing you have from study, work or home."
  summary: passed on the question
  follow_up: Take a moment. What is the nearest thing you can think of, from study, work or home?
repetition:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” repeats words without answering the question. Start with something that the interviewer does not already know."
  summary: repeated words without answering
buzzwords:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” is a string of keywords with nothing behind it. Use plain words and one real example."
  summary: listed keywords in place of evidence
  follow_up: Can you put that in plain words, with one real example?
off_topic:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” seems to answer a different question. You were asked: “{question}” If it does fit, make the link clear in your first sentence."
  summary: did not address the question
hostility:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” would worry any interviewer. Leave out your opinion of other people and show how you helped."
  summary: criticised other people without showing your part
misconduct:
  max_rating: 2
  improvement: "“{quote}” would worry an employer. Show that you would be open about the problem and tell the right person."
  summary: avoided responsibility
blame:
  max_rating: 2
  improvement: "“{quote}” puts other people down. Describe what happened neutrally, and what you did to help."
  summary: blamed other people
weak_relevance:
  replaces: [specifics, own_actions, outcome, reasoning, reflection]
  max_rating: 2
  improvement: "It is not clear how “{quote}” answers the question: “{question}” Make the link in your first sentence, or choose a closer example."
  summary: did not clearly address the question
hypothetical:
  replaces: [specifics, own_actions, outcome, reasoning, reflection]
  max_rating: 2
  improvement: "“{quote}” speaks in general. The question asks for one occasion that really happened, not what you would or usually do."
  summary: described a general approach in place of a real occasion
  follow_up: Can you tell me about one time this really happened? What did you do?
self_interest:
  max_rating: 2
  improvement: "“{quote}” is about what you would get. Lead with what draws you to the work itself."
  summary: dwelt on the perks
  follow_up: Leaving the benefits aside, what draws you to the work itself?
vague:
  replaces: [specifics]
  max_rating: 2
  improvement: "“{quote}” could be said by anyone. Replace general claims with one particular case."
  summary: stayed too general
  follow_up: Can you make that concrete for me, with one particular example?
no_action:
  max_rating: 2
  replaces: [own_actions, reasoning]
  improvement: "“{quote}” sets the scene, but not your part in it. Give the steps that you took yourself."
  summary: described events without your part in them
  follow_up: What did you do yourself? Take me through your own steps.
rambling:
  max_rating: 3
  improvement: "You drift at “{quote}”. Decide on your main point first and leave out whatever does not support it."
  summary: wandered from the point
team_only:
  max_rating: 3
  replaces: [own_actions]
  improvement: "“{quote}” credits the group, and the interviewer can only score you. Say which part was yours."
  summary: said “we” without showing your own part
  follow_up: You have told me what the group did. What was your own part in it?
no_result:
  max_rating: 3
  replaces: [outcome]
  improvement: "You stop at “{quote}”. Say how it turned out, and how you know."
  summary: stopped before the result
  follow_up: How did it turn out? What changed because of what you did?
fillers:
  max_rating: 3
  improvement: "Filler words hide your point in “{quote}”. A silent pause sounds more confident."
  summary: leaned on filler words
