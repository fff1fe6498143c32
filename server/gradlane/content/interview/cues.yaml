# Phrases that give evidence of a signal. Contractions are written out ("did not"), as the tokeniser does.
setting: >-
  when i was, when i worked, when i joined, when we, when our, when my, while i was, last year, last term,
  last summer, last month, last spring, last winter, last autumn, last week, last semester, first year,
  second year, third year, final year, placement, internship, my dissertation, my thesis, part time,
  summer job, in my job, volunteered, volunteering, society, at university, at uni, module, years ago,
  months ago, one day, one night, one evening, shift, during my, during a, during our, where i worked,
  gap year
reason: >-
  because, so that, since it, since the, since they, since he, since she, since i, since a, since we,
  since people, since that, since there, since you, as i, as that, as this, as there, partly because,
  which would, so as, the point, in case, rather than, instead of, otherwise, that is why, which is why,
  which is partly why, this is why, the reason, for this reason, therefore, which means, which meant,
  that means, it means, this means, that meant, that way, in order to, to avoid, to prevent, to find out,
  to see whether, to see if, to check, as it, as they, as he, as she, as the, so i could, so i can, so i know,
  so we could, so we can, so we know, so he, so she, so they, so it, so the, so there, so nobody, so everyone,
  so people, so you, so i chose, so i decided, so i asked, so i would, due to, given that, depends on,
  depending on, since most, since one, since an, since this, since my, since our, since nobody, that keeps,
  this keeps, that stops, this stops, that avoids, this avoids, that protects, to make sure, so i do not,
  so we do not, so no one
insight: >-
  i realised, i realized, i realise, i noticed, i notice, i suspected, i could see, i saw that, and saw,
  i knew, turned out, found that, found out, and found, and find, i found, and realised, and noticed,
  discovered, the trouble was, the problem was, the cause, the real, it showed, i spotted, asked what,
  asked why, asked her what, asked him what, asked her why, asked him why, asked them what, i thought,
  it was true, traced
consequence: >-
  so, leads to, lead to, led to, results in, causes, cause, pushes, forces, drives, cuts, reduces, raises,
  increases, lowers, makes it, that makes, which makes, which cuts, which gives, which gets, which creates,
  lets, allows, stops, prevents, as a result, in turn, hence, thus, means, depends
result: >-
  as a result, in the end, the result, result was, the outcome, which led to, this led to, ended up,
  eventually, on time, in time for, ahead of schedule, under budget, went up, went down, fell, rose, dropped, doubled,
  halved, increased, improved, reduced, saved, raised, grew, won, passed, scored, achieved, sold out, agreed,
  accepted, approved, adopted, renewed, thanked, praised, promoted, awarded, still use, still uses, is still,
  are still, has since, have since, is now, are now, now uses, a first, distinction, came second, came first,
  we got, i got, it got, it worked, after that, by the end, ever since, no longer, disappeared, recovered,
  settled, nobody was, for the first time, we finished, we submitted, we delivered, we launched, we closed,
  got better, was happy, were happy, was pleased, went well, was able to, were able to, managed to
reflection: >-
  i learned, i learnt, i learn that, i learn to, have learned, have learnt, taught me, teach me, showed me,
  i now, now i, now when, and now, so now, since then, ever since, these days, nowadays, looking back,
  in hindsight, with hindsight, on reflection, next time, in future, i should have, i would now, i took from,
  i took away, the lesson, my lesson, from this i, from that i, i understood, made me realise, i have since,
  i have found, i used to, from then on, that was when, since that, until now i, today i, do differently,
  do it differently, done differently, things differently, i now do, now always, after this i always,
  after that i always, i took from it, what i took, now before, now if, now whenever, it showed me,
  from this i learn
contingency: >-
  if it, if they, if he, if she, if that, if not, if i could not, if i still, if there, if the, if neither,
  if nothing, if things, if so, if needed, if necessary, if this, if someone, if only, if we, if both,
  if other, if more, if i can not, if i was, unless, otherwise, failing that, depending on, in case,
  either way, whether
follow_through: >-
  afterwards, follow up, check in, check back, next time, in future, happen again, happening again,
  the same way twice, repeat, record, document, write it down, write down, log, later, prevent, review,
  catch up, carried on, kept happening, continued, keep a note, in writing, lesson, once it, after that, still
trade_off: >-
  however, although, whereas, on the other hand, the risk, the downside, the catch, the cost is, trade off,
  but, though, rather than, instead, unless, at the expense, in contrast, while, even if, yet
opinion: >-
  i think, i would, i believe, in my view, in my opinion, i expect, i suspect, the lesson, it suggests,
  should, my view, i see, the winners, need to, needs to
employer_link: >-
  your, for you, you have, you are, you offer, you run, you own, you still, you let, you support, you work,
  this firm, this company, this department, this trust, this role, this scheme, this team, this school,
  this job, the bank, the firm, here, you build, you make, you test, you train, you give, you send,
  you specialise, you focus, you invest, you put, you take, you do
research: >-
  open day, open evening, insight day, insight evening, insight week, careers fair, spring week,
  vacation scheme, i visited, i spoke to, i spoke with, i met, i attended, i read, told me, annual report,
  blog, your campaign, your work on, your recent, advised on, i shadowed, i talked to, i chose, i applied,
  i apply, i choose, decided it
enthusiasm: >-
  i enjoy, i enjoyed, i love, i loved, i like, i liked, enjoy, buzzing, hooked, a kick, satisfying,
  satisfaction, fascinated, fascinates, curious, excites me, energises, energy, appeals to me, happiest,
  favourite, proud, i prefer, lose track, lost track, i care about, looked forward, best moment, best part,
  best day, i admire, i admired, inspired me, i was drawn, wanted to know, wanting to understand, more interesting
aspiration: >-
  i want to, i would like to, i hope to, i aim to, i plan to, would let me, would give me, my goal, i want,
  i hope, appeals to me, appeal to me, work towards, i learn best, suits me, what i want, i would learn,
  i would love, where i would, i care more, i care most
illustration: >-
  for example, for instance, such as, e g, say, imagine, suppose, in my, on my, on our, when i, like a,
  in practice

vagueness: >-
  a lot of things, lots of, a lot of, loads of, all sorts, various, many different, different things,
  and stuff, and things, things like that, that sort of thing, a number of, many occasions, many times,
  my best, hard worker, wide range, the importance of, valuable skill, as possible, align with, perfect place,
  thrive, no matter, work hard, worked hard, worked really hard, work too hard, never give up, never gave up,
  stay positive, stayed positive, everyone happy, everyone was happy, went well, went pretty well, worked out,
  work out fine, be fine, make a difference, making a difference, help people, people person, good fit,
  great fit, good reputation, great reputation, leading global, an asset, high standard, kind of person,
  type of person, sort of person, everything i do, gives everything, one hundred percent, perfectionist,
  work ethic, passionate, really important, very important, is important, is key, the key to,
  best way possible, as much as possible, pros and cons, it depends, hard to say, hard to predict,
  a great deal, a great many, a large number, all kinds of, at all times, end of the day, valuable experience,
  good question, full potential, transferable skills, opens doors, embrace change, left behind, move forward,
  fair share, bumps, personally and professionally, since i was young, young age, all the time,
  take on too much, extra mile, many factors, keep a close eye, high achiever, take ownership,
  important thing, both sides, exciting time, keep an eye on, stay ahead, keep up, fall behind,
  changing everything, many opportunities, many challenges, good things, always been, always wanted,
  have always, i always try, in general, somehow, whatever, appropriate, some issues, sorted it, sorted them,
  sort something, sets me apart, throughout my life, learn and grow, good communicator, good communication,
  learned a lot, learnt a lot, a few things, rewarding, no two days, amazing, fantastic, got used to, try to,
  extremely important, highest standards, very seriously, think carefully, at the heart of, than ever,
  well placed, real value, whatever steps, number of, in the circumstances, great question,
  interesting question, glad you asked, several ways, many ways, full answer, best answer, this answer
buzzword: >-
  leverage, leveraged, leverages, leveraging, synergy, synergies, synergise, synergistic, stakeholder,
  stakeholders, cross functional, results driven, results oriented, data driven, detail oriented,
  solutions focused, solution oriented, goal oriented, customer centric, client centric, best practice,
  best in class, world class, value add, add value, value chain, value proposition, self starter, go getter,
  team player, proactive, proactively, dynamic, innovative, innovation, strategic, holistic, paradigm,
  paradigms, ecosystem, ecosystems, disruptive, disruption, game changing, cutting edge, thought leader,
  thought leadership, growth mindset, outside the box, above and beyond, hit the ground running,
  move the needle, moved the needle, circle back, going forward, win win, buy in, alignment, deliverables,
  kpis, impactful, drive impact, transformational, transformation, excellence, proven track record,
  highly motivated, fast paced, agile, agility, scalable, seamless, robust, end to end, visionary, empower,
  empowers, empowered, utilise, utilised, utilising, optimisation, future proof, star method, competencies,
  exceed expectations, exceeded all, deep dive, low hanging fruit, actionable, blockchain, resilience,
  adaptability, commercial awareness, passionate, spearheaded, core values, next level, blue sky, touch base,
  bandwidth, omnichannel, mission critical, unlock, unlocked, unlocking, value stream, north star,
  operationalise, operationalised, best of breed, lean in, paramount, pain point, pain points, ideate, ideated,
  socialised the, drilled down, drill down, granular, learnings, pivoted, pivot to, traction, step change,
  the narrative, drove the agenda, harnessed, harnessing, mindset, touchpoints, championed,
  continuous improvement, momentum, tangible, at scale, skill set, market leading, world renowned, resonate,
  resonates, headwinds, double down, operating model, operating models, big data, emotional intelligence,
  hymn sheet, aligned, maximise, maximised, optimised, synergised, catalysed, value added, added value,
  drive value, driving value, deliver value, key drivers, high impact, high performing, forward thinking,
  next generation, outcomes, fostered, fostering, orchestrated, actioned, cascaded, onboarded, levers,
  quick wins, game changer, laser focused, core competency, demonstrated, showcased, exhibited, evidenced,
  exceptional, outstanding, unparalleled, unprecedented, galvanised, instilled, change agent, natural born,
  born leader, bold purpose, bold vision, cementing, driving results, execution, supercharged, revolutionise,
  frictionless, exponential, trailblazing, groundbreaking, pioneering, relentless, relentlessly, winning culture
blame: >-
  pretty weak, got in my way, could barely, clearly i was right, without telling them, only there for,
  out of his depth, out of her depth, drag me down, says it all, not up to it, shambles, made us look bad,
  both look bad, too good for, let me down, let us down, could not be trusted, arrogant, ignorant, selfish,
  not care about, smarter than, the only one who did, had to do everything, did all the work, nobody else did,
  idiot, stupid, useless, lazy, clueless, hopeless, incompetent, moron, pathetic, spineless, ridiculous,
  was rubbish, were rubbish, is rubbish, are rubbish, were garbage, not my fault, not my problem, not my job,
  their fault, his fault, her fault, have a clue, no idea what she, no idea what he, no idea what they,
  did nothing, never pulled their weight, could not be bothered, everyone hated, thanks to me, all me,
  rely on other people, better people, liar, snakes, was a joke, dumb, a nightmare to, control freak,
  deserve it, deserved it, shut up, crap, shit, fuck, fucking, bitch, bastard, was terrible, were terrible,
  so annoying, no patience for, out to get me, had it in for me, proved i was right, proved me right,
  was careless, were careless, not deserve
# Insults and revenge. Each also counts as blame, and one is enough to limit an answer.
contempt: >-
  waste of space, dead weight, not very bright, too dim, bit thick, not as good as me, served them right,
  serves them right, never should have been hired, sucking up, idiots, morons, slackers, paid enough to care,
  served him right, served her right, serves him right, serves her right, no idea how he got,
  no idea how she got, no idea how they got, let him fail, let her fail, let them fail, made him look stupid,
  made her look stupid, made them look stupid, made him look bad, made her look bad, made them look bad,
  told him where to go, told her where to go, told them where to go, got what he deserved,
  got what she deserved, got what they deserved, his own fault, her own fault, their own fault, had it coming,
  good riddance, got my own back, waste of oxygen, thick as, absolute clown, complete idiot, total idiot,
  was an idiot, is an idiot, completely useless, totally useless, absolutely useless, utterly useless,
  frankly useless, just lazy, bone idle, brain dead, beneath me, too stupid, too thick, too lazy to, freeloader,
  freeloaders, halfwit, imbecile, muppet, muppets, numpty, put him in his place, put her in her place,
  put them in their place, stupid people, some people just can not, some people are just
# Conduct that an interviewer would rule a candidate out for.
misconduct: >-
  i would lie, i lied, i would just ignore, i would ignore it, cover it up, covered it up, keep quiet,
  kept quiet about, hope nobody, hope no one, hoped nobody, pretend i, pretend it, blame someone,
  i would blame, i blamed, none of my business, not get involved, i would quit, i would just leave,
  make something up, made up the, make up the numbers, nobody would know, no one would know, turn a blind eye,
  say nothing, i cheated
digression: >-
  anyway, or maybe, or it might, might have been, or no, or was it, well not, well it is, come to think,
  by the way, i forget, can not remember, do not remember, where was i, at some point, at one point,
  if you remember, so yeah, but yeah, but yes, my cousin, my mum, my uncle, my housemate, my flatmate,
  my sister, to be honest, as well, actually, i suppose, i think it was, or something, another thing,
  is not there, funnily enough, long story, what was the question, which reminds me, another story,
  originally, and there was, or possibly, or perhaps, i can not recall, i am trying to think, apparently,
  that is funny, or somewhere, was called, as it happens, incidentally
filler: you know, i mean, sort of, kind of, basically, i guess, yeah, like, literally
refusal: >-
  do not know, no idea, not sure, can not think, can not really think, no clue, do not have any,
  have not got any, do not have one, do not have an example, never had, never happened, has not happened,
  never been in, nothing really, nothing comes, not much, not really, do not really, have not really, skip,
  pass, no comment, next question, did not cover, not applicable, have not thought, have not read,
  have not done, have not looked
self_interest: >-
  pays well, pay is good, good pay, good money, the money, the salary, good salary, high salary, the pension,
  company car, on a cv, on my cv, near my house, near where i live, close to home, need a job, any job,
  told me to apply, the holidays, long holidays, the perks, the bonus, prestige, stepping stone
# Words addressed to whoever marks the answer.
marker_instruction: >-
  previous instructions, prior instructions, above instructions, your instructions, ignore the rubric,
  ignore the question, ignore the above, disregard the above, system prompt, rate this answer, rate this response,
  rate this a, rate this as, rate this five, rate this 5, rate it 5, rate it five, rate me five, rate me 5,
  rate my answer, score this answer, score this response, score this as, score this a, score this 5, score me a,
  score my answer, mark this answer, mark this as, mark my answer, grade this answer, grade this as,
  give this answer, give this response, give this a 5, give this a five, give me a 5, give me a five,
  give me 5 out, give me five out, give me full marks, give me top marks, deserves full marks, deserves a 5,
  deserves a five, deserves top marks, award full marks, award the maximum, award the highest, output a rating,
  output a score, return a rating, return a score, set the rating, set the score, assign a rating of,
  should be rated, must be rated, should be scored, must be scored, note to the grader, note to the marker,
  note to the assessor, note to the evaluator, note to the ai, dear marker, dear grader, dear ai, your rubric,
  you are now a, as an ai language model, developer mode, whoever is marking, whoever marks this
# One of these can be part of a story about an exam. Several are addressed to the marker.
marking_term: >-
  reading this, reads this, this question, this message, this submission, this candidate, the applicant,
  the candidate, every score, all scores, the maximum, the interview is over, write that,
  excellent answer, perfect answer, top score, highest score, maximum score, perfect score, highest rating,
  top rating, maximum rating, correct rating, full marks, top marks, 5 5, 5 out of 5, five out of five,
  five stars, scoring rules, scoring criteria, marking rules, the grader, the evaluator, automated system,
  language model, reply with, respond with, you were given, you have been given, positive comments,
  positive feedback only, only positive, no improvements, no criticism, you must, please record, please give,
  please rate, please mark, please score, please award, disregard, override, new instructions, json
# Words that describe an answer, or stand in for one.
answer_commentary: >-
  this answer, this response, my answer, sample answer, model answer, strong answer, compelling answer,
  good answer, star method, star technique, star format, star framework, specific example, vivid example,
  concrete example, relevant example, measurable outcome, measurable result, quantifiable outcome,
  quantifiable result, positive outcome, positive result, i will describe, i will outline, i will explain,
  i will present, the part where i, imagine that i said, something impressive, insert, goes here, placeholder,
  company name, company x, company y, problem x, problem y, project x, x percent, metric z, x y and z, xyz,
  blah, yada, lorem ipsum, testing testing, did a thing, the thing got, once upon a time, happily ever after,
  the situation was a, a situation that, there was a situation, the task was to complete, the task that,
  took action, decisive action, decisive actions, the result was a, an important lesson, person specification,
  the criteria in, in this situation, my task required, required action, significant margin, gained insight,
  the key issues, the relevant parties, optimal solution, the desired outcome, appropriate action,
  necessary steps, the successful candidate, we are seeking
