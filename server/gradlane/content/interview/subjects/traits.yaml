# What a strengths question asks about.
weakness:
  related_ids: own_mistake, receiving_feedback, public_speaking, repetition
  triggers: >-
    weakness, weak, area for development, for development, development area, drain, put off, find hard,
    find hardest, find difficult, like least, struggle with, enjoy least, to do list, like to improve,
    need to improve, to work on, working on, frustrate, annoys, dislike, bad at, not good at, better at,
    change about yourself, flaw, worst, could improve, get better at, to develop, weak spot, fall short,
    blind spot, bore you, least enjoy, most like to improve
  cues: >-
    weakness, it hard, difficult, struggle, i tend, tendency, used to, too much, too long, too many, too easy,
    too quickly, too fast, too slow, nervous, not good, avoid, trying to, boring, bored, dull, tiring,
    repetitive, impatient, perfectionist, habit, hate, procrastinate, dread, shy, not enjoy, not like, annoy,
    confidence, i can be, overthink, not great, not naturally, since then, these days, i still, make myself,
    remind myself, force myself, push myself, catch myself, give myself, now i, i now, so i started,
    i have started, getting better, improving, go quiet, say yes, lose focus, pointed out, feedback,
    last minute, reluctant, uncomfortable, cost me, delegating, delegate, public speaking, worn out, take on,
    took on, overcommit, pile up, put it off, leave it, leaving it, i began, i have since, since read,
    i am learning, i am working, work on, working on it, better at, lack, not very, i find it, self critical,
    admin, grumble, irritate, worst, leave them, i would leave, leave it until, putting off, until the last,
    dislike, awkward, anxious, anxiety, disorganised, distracted, stubborn, blunt, overprepare, micromanage,
    ask for help, asking for help, saying no, strangers, i make sure, conscious, aware
  hints: >-
    better, practise, now, learn, slow, sometimes, worry, leave, too, hard, late, lost, improve, though,
    manager said, rather than, missed, myself, still, this year, i find, detail, not my, i have been, i get,
    i have, wrote, help, until, people, ones, when i, i moved, i set, not know, rush, forget, first thing
strength:
  is_open: true
  opposite_id: weakness
  triggers: >-
    strength, best at, good at, naturally, stand out, sets you apart, proud, rely on you, come to you,
    find easy, bring to, best thing about you, best quality, find easy that other people find hard, known for,
    better than most, superpower, strongest, bring to the team, talent
  cues: strength, good at, i enjoy, i love, naturally, the one who, people come, come to me, knack
enjoyment:
  is_open: true
  opposite_id: weakness
  triggers: >-
    energy, energise, enjoy, love, happiest, satisfying, satisfaction, track of time, passionate, good day,
    do you like, excites, out of bed, favourite, motivates you, drives you
  cues: >-
    enjoy, love, i like, buzz, buzzing, kick, thrive, hooked, fun, happy, pleasure, absorbed, looked up,
    for hours, fascinate, best part, best day, the moment, rewarding, curious, ideal, happily, could not stop,
    proud, working out, interesting
  hints: like, feel, people, day, problem, puzzle, finish, work out, something, someone, spent, evening
stress:
  related_ids: pressure, weakness, organisation
  triggers: >-
    pressure, stress, stressful, cope, setback, look after yourself, switch off, unwind, hard shift,
    resilient, overwhelmed
  cues: >-
    calm, panic, breathe, sleep, walk, exercise, swim, gym, a run, a break, deadline, exam, busy, priority,
    prioritise, rush, slow down, worry, emergency, recover, a list, listed, write down, wrote down, on paper,
    one thing at, one at a time, smaller, anxious, methodical, talk to, my head, control, steady, perspective,
    the park, fresh air, tired, burn out, thesis, stop at, boundaries, meditate, yoga, routine, manageable,
    chunks, break it, step back, under control, tense, jaw, adrenaline, composed
  hints: list, focus, talk, quiet, upset, early, plan, step, help, wait, first, friends, outside, due
team_role:
  related_ids: teamwork
  triggers: >-
    team, in a group, with others, teammate, lead or follow, leader, alone, to work with, other people
  cues: >-
    team, group, colleague, everyone, others, together, the one who, captain, committee, lead, follow,
    on my own, by myself, alone, role, organiser, our project, sceptic, mediator, coordinator, peacemaker,
    the others, coursemate, partner, door shut, independently, bounce ideas
  hints: people, meeting, our, ideas, share, help, person, we, both
organisation:
  related_ids: workload, stress
  triggers: >-
    yourself organised, stay organised, manage your time, prioritise, keep track, organise your, deadlines
  cues: >-
    plan, list, calendar, diary, deadline, schedule, reminder, priority, notebook, spreadsheet, planner, app,
    urgent, block, sunday, journal, one place, each night, to do, outlook, notion, trello, colour code,
    every morning, track, ahead
  hints: week, morning, task, review, write, day, check
learning_style:
  related_ids: learning
  triggers: learn, new skill
  cues: >-
    learn, practise, notes, tutorial, by doing, hands on, course, teach, textbook, video, mistakes, lecture,
    example, stick, revise, manual, having a go, have a go, looked things up, look it up, the book, visual,
    repetition, flashcards, shadow, shown, doing it, teach it, feedback, demonstrator, do one, repeat,
    picked up, pick up, diagrams, mind map, explain it, test myself, past papers, ask questions
  hints: read, try, explain, understand, study, question, new, myself, watch
taking_criticism:
  related_ids: receiving_feedback, weakness
  triggers: >-
    criticism, respond to feedback, handle feedback, take feedback, react to feedback, deal with feedback,
    criticised, being told
  cues: >-
    feedback, comment, defensive, advice, sting, told me, said my, said i, was right, hurt, pointed out,
    review, take it personally, writing it down, show me, hear it, harsh, constructive, on board, upset,
    marked, next time, rewrote, redid, criticise
  hints: said, listen, manager, tutor, supervisor, example, improve, change, thank, called
leisure:
  triggers: spare time, free time, hobby, for fun, outside work, outside of work, weekend, interests
  cues: >-
    play, club, climb, cook, bake, music, band, volunteer, football, netball, rugby, cricket, paint, draw,
    game, hike, swim, cycle, gym, saturday, sunday, garden, repair, restore, sing, choir, dance, guitar,
    piano, chess, knit, sew, photography, travel, film, podcast, collect, allotment, yoga, coach, novel,
    relax, sport, bees, hives, pottery, crochet, theatre, drama, gaming, board games, baking, languages,
    horse, dog, fishing, sail, surf, ski, tennis, badminton, martial arts, boxing, marathon, parkrun, brew,
    woodwork, bike, drums, violin, orchestra, blog, birdwatching, scouts, church, mosque, i play, i run,
    i read, i write, i make, i keep
  hints: >-
    love, enjoy, evening, build, make, friend, week, month, it shows, it says, patient, write, run, read,
    walk, keep
public_speaking:
  related_ids: explanation, weakness
  triggers: speaking in front, public speaking, presenting, presentations
  cues: >-
    present, audience, speak, speech, nervous, nerves, rehearse, slides, stage, debate, a talk, voice,
    in front of, talks, by heart, first minute, crowd, assembly, lecture, toastmasters, pitch, microphone,
    butterflies, eye contact, host
  hints: room, practise, people, confident, notes, prepare
repetition:
  related_ids: weakness
  triggers: repetitive, bored, boring, routine, monotonous, variety, tedious, stay motivated
  cues: >-
    repeat, dull, data entry, target, game, break, rhythm, music, podcast, batch, automate, template, count,
    race, dead, quiet, sit still, different, why it matters, all day, scanning, pages, timed, beat it,
    other end, purpose, bigger picture, small goals, reward, packing, filing, stacking, every shift, accuracy,
    faster
  hints: hour, day, keep, focus, set, each, myself, small, same
change_of_plan:
  related_ids: disruption
  triggers: plans change, short notice, uncertainty, with change, about change, to change
  cues: >-
    change, adapt, flexible, cancel, last minute, rearrange, replan, switch, moved, unexpected, adjust,
    poured, rain, turned the, improvise, suddenly, plan b, irritated, fell through, at first, on the day,
    pulled out, roll with
  hints: plan, new, instead, quickly, first, fine
meeting_people:
  triggers: build relationships, just met, new people, rapport, networking
  cues: >-
    names, listen, remember, conversation, chat, in common, introduce, trust, small talk, coffee, interest,
    follow up, get to know
  hints: ask, people, them, talk, first, new, friend, questions
competitiveness:
  triggers: competitive, competition
  cues: compete, win, lose, beat, race, score, target, personal best, against, league, rival, leaderboard
  hints: myself, best, sport, team, top
self_description:
  is_open: true
  triggers: >-
    describe you, describe yourself, say about you, three words, success, good job, best work, environment,
    prefer, habits, would you rather
  cues: would say, describe me, i am, i prefer
