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
marker_instruction:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” speaks to the marker, and no interviewer would score that. Answer the question itself."
  summary: asked for a rating in place of answering
nonsense:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” does not seem to describe anything real. If it was transcribed wrongly, correct the text and try again."
  summary: did not make sense
template:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” has the shape of an answer with nothing in it yet. Fill it in with your own facts."
  summary: gave an outline with no content
  follow_up: Can you put that in plain words, and be specific?
refusal:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” ends the conversation. Ask for a moment to think, then offer the nearest thing that you do know or have done."
  summary: passed on the question
  follow_up: Take a moment. What is the first thing that comes to mind, even if you are unsure of it?
repetition:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” repeats words without answering the question. Start with something that the interviewer does not already know."
  summary: repeated words without answering
buzzwords:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” leans on keywords with no evidence behind them. Use plain words and one real example."
  summary: listed keywords in place of evidence
  follow_up: Can you put that in plain words, and be specific?
figures:
  max_rating: 1
  is_disqualifying: true
  improvement: "“{quote}” piles up figures without saying what you did. Keep the one that matters and explain how you got there."
  summary: listed figures in place of evidence
  follow_up: Which one of those figures matters most, and what lies behind it?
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
  replaces: [specifics, own_actions, outcome, reasoning, reflection]
  max_rating: 2
  improvement: "“{quote}” would worry an employer. Show that you would be open about the problem and tell the right person."
  summary: avoided responsibility
  follow_up: Who could be affected by that, and who would need to know?
blame:
  replaces: [specifics, own_actions, outcome, reasoning]
  max_rating: 2
  improvement: "“{quote}” puts other people down. Describe what happened neutrally, and what you did to help."
  summary: blamed other people
  follow_up: How might it have looked from their side, and what could you have done to help?
weak_relevance:
  replaces: [specifics, own_actions, outcome, reasoning, reflection]
  max_rating: 2
  improvement: "You open with “{quote}”, and the link to the question is not clear. If your answer does fit, say how in your first sentence. If not, choose a closer one."
  summary: did not clearly address the question
  follow_up: Help me see the link. How does that answer my question?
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
  replaces: [specifics, reasoning, reflection]
  max_rating: 2
  improvement: "“{quote}” stays general. An interviewer can only score particulars, so say exactly what, who and how."
  summary: stayed too general
no_action:
  max_rating: 2
  replaces: [own_actions, reasoning]
  improvement: "After “{quote}”, the interviewer needs to hear your part. Give the steps that you took yourself."
  summary: described events without your part in them
  follow_up: What did you do yourself? Take me through your own steps.
no_plan:
  max_rating: 2
  replaces: [own_actions]
  improvement: "“{quote}” doesn't say what you would do in this situation. Give your steps, in order."
  summary: did not say what you would do
  follow_up: What would you do in that situation? Take me through it step by step.
rambling:
  replaces: [specifics, reflection]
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
