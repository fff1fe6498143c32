# Phrases that reveal the type of a question. The first rule with a match decides.
# `openings` match at the start of a sentence and `phrases` anywhere. Contractions are written out.
rules:
  - type: commercial_awareness
    phrases: news story, business story, in the news, been following, have you read, you have read,
      a deal, recent deal, if you ran, if you were our
  - type: competency
    phrases: >-
      a time, an occasion, one occasion, an instance, an example of when, an example of how you,
      an example of you, an example where, example of a time, a situation where, a situation when, a situation in which,
      an experience, a moment when, last time you, when have you, when did you, have you ever,
      have you had to, how have you, where have you, about when you, describe when, your cv mentions that,
      proudest, greatest achievement, biggest achievement, you have ever, you ever had, what did you do,
      how did you handle, how did you deal, think back
  - type: motivational
    phrases: >-
      why do you want, why would you like, why did you choose, why did you decide, why did you apply,
      why have you applied, why have you chosen, why are you applying, why are you interested, why should we,
      why us, why this, why our, why here, why now, attracts you, attracted you, draws you, drew you,
      appeals to you, appeal to you, made you apply, made you choose, made you want, made you decide,
      makes you want, make you want, led you to, brings you, brought you, inspired you, see yourself,
      me about yourself, us about yourself, little about yourself, bit about yourself, introduce yourself,
      through your cv, hope to gain, hope to get, hope to achieve, hope to learn, hoping to, career goals,
      term goals, ambitions, motivates you, motivated you, excites you about, interests you about,
      that interests you, that appeals, that excites you, this role, this job, this position, work here,
      join us, work for us, interests you most, looking for in, know about our company,
      know about our organisation, know about our firm, know about us, our values, this career,
      successful career, choice of career, career you want, you bring to, right time for you,
      like to have achieved, do you want to, part of this job, good fit, right person, you would be a good,
      you would be suited, you would make a good, suited to, do you want from, why are you leaving,
      got you into, got you interested, why did you pick, why choose, sparked your, want to be,
      interested in working, want out of, suitable for, your motivation
  - type: situational
    phrases: >-
      what would you do, what do you do if, what will you do, how would you respond, how would you react,
      how would you handle, how would you cope, what would you say to, how would you deal with a,
      how would you deal with an, how would you deal with someone, your next step, your first step
    openings: >-
      what if, imagine, suppose, say you, picture, you are, you have been, you notice, you discover,
      you realise, you find, you see
  - type: strengths
    phrases: >-
      strength, strengths, weakness, weaknesses, best at, good at, bad at, describe you, describe yourself,
      say about you, say you, say you are, say is your, to work on, like to work with, best thing about you,
      deal with pressure, deal with stress, under pressure, look after yourself, switch off, unwind,
      friends say, colleagues say, you energy, energises, energise, drains, drain you, do you enjoy,
      did you enjoy, do you like, do you love, do you prefer, do you dislike, would you rather, good day,
      bad day, track of time, spare time, free time, outside work, hobbies, for development, development area,
      put off, to do list, you find easy, you find difficult, you find hard, you find hardest, rely on you,
      you find most, comes naturally, naturally, frustrates you, annoys you, happiest, at your best,
      best work, work best, learn best, stand out, sets you apart, how do you respond to,
      you satisfaction, mean to you, how do you feel, how do you cope, handle stress, handle pressure,
      how do you stay, keep yourself, how do you react, proud of about, come to you, your habits,
      like to improve, good job, do you usually, you tend to, working style, leadership style, out of bed,
      kind of person, manage your time, get better at, about yourself
    openings: are you
  - type: competency
    phrases: >-
      give an example, give me an example, give us an example, share an example, your experience of,
      your experience with, most proud
  - type: technical
    phrases: difference between, differ from, what is meant by, what do you understand by
    openings: define, what is an
  - type: commercial_awareness
    phrases: >-
      industry, sector, our market, markets, what do you think about, what do you think of,
      what do you make of, your view on, your opinion on, the market, its market, job market, competitor,
      competitors, news, trend, trends, economy, economics, recession, inflation, our clients, our customers,
      our business, our firm, our company, our organisation, this organisation, like ours, challenge facing,
      challenges facing, risks facing, issues facing, issue facing, face today, threat to, make money,
      makes money, policy issue, current issue, government, which company, which brand, our latest,
      our recent, our product, our products, our website, our strategy, a brand, brands, name a business,
      name a company, a company you, recent deal, recent development, which recent, net zero, chief executive,
      ceo, been following, the nhs, businesses, employers, regulation, hybrid working, cost of living, ai,
      artificial intelligence, social media, the future of, profession, firms, retailers, should a business,
      affect, affecting, affected, changing, like us, mean for, what challenges, struggling, biggest issue,
      current issue, biggest risk, biggest challenge, main challenge, which market
    openings: should the, should we, should a

# "Tell me about a project you led" asks for an experience: one of these openings, then "you" and a past tense.
experience_openings: >-
  tell, describe, talk, walk, take, share, give, outline, think, what is the, what was, can you, could you
story_openings: tell me about a, tell me about an, tell us about a, tell us about an, describe a, describe an
question_openings: what, how, why, which, who, when, where, explain, pick, name, choose, do you, are you
# A sentence that starts with one of these gives the background of a question, not its topic.
background_openings: your cv, the advert, your target role
# After a statement, these make the statement a scenario.
action_requests: >-
  would you, do you, will you, your plan, your approach, your response, what now, what next, your move, you do
# These make a question about the candidate, unless it names a field of knowledge.
personal_phrases: >-
  your, yourself, about you, are you, you are, to you, on you, of you, for you, makes you, gets you,
  keeps you, gives you, drives you, what do you find, what do you do, when do you, did you, have you
business_words: >-
  business, company, market, revenue, profit, profitable, cost, costs, price, prices, investment, economic,
  supermarket, supermarkets, banks, hospitals, schools, charities, universities, consumers, shops, our,
  challenge, demand, funding
# Words in a "how would you" question that make it a workplace scenario instead of a test of knowledge.
scenario_words: >-
  colleague, colleagues, teammate, manager, boss, supervisor, client, customer, team, someone, deadline,
  deadlines, if, angry, upset, who, coworker, stakeholder
# Words that frame a question and say nothing of its subject.
frame_words: >-
  tell, describe, give, example, time, occasion, situation, share, walk, talk, experience, think, say, want,
  make, take, get, go, thing, way, use, work, handle, deal, respond, imagine, suppose, cv, mention, biggest,
  greatest, main, good, know, like, need, come, show, find, see, please, recent, happen, ask, realise, discover, keep
