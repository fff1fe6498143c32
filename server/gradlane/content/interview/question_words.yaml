# A sentence that starts with one of these gives the background of a question, not its topic.
background_openings: your cv, the advert, your target role
# Words that frame a question and say nothing of its subject.
frame_words: >-
  tell, describe, give, example, time, occasion, situation, share, walk, talk, experience, think, say, want,
  make, take, get, go, thing, way, use, work, handle, deal, respond, imagine, suppose, cv, mention, biggest,
  greatest, main, good, know, like, need, come, show, find, see, please, recent, happen, ask, realise, discover, keep
