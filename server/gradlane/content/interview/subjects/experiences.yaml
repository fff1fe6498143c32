# What a competency question asks for. The first subject that a question triggers supplies its label.
integrity:
  label: Integrity
  related_ids: own_mistake
  triggers: >-
    integrity, ethical, ethic, unethical, right thing, what was right, what is right, dishonest, honest,
    honesty, moral, principles, speak up, stand up, raise a concern, a concern, challenge behaviour,
    break a rule, bend the rules, unfair, unfairly, your values, cut corners, inappropriate, impartial,
    whistleblow, under pressure to, tempted, stand by, uphold, against your, accountable for, follow the rules,
    breaking the rules, dilemma, courage, fairness, spoke up, stick to a rule, easier not to,
    report a colleague, turn a blind eye, raised concerns
  cues: >-
    honest, refuse, decline, false, falsify, lie, lied, cheat, plagiarism, plagiarise, steal, stolen, theft,
    truth, admit, own up, uncomfortable, not comfortable, backdate, fake, mislead, illegal, unsafe, disclose,
    declare, bribe, overcharge, undercharge, cover up, discriminate, bully, conscience, not right, was wrong,
    not to tell, safeguarding, racist, sexist, offensive, nobody would have, no one would have,
    could have hidden, could have kept, could have said, was mine, my fault, i reported, and reported,
    anonymous, against policy, against the rules, conflict of interest, turn it down, hand it in, handed in,
    pocket, inflate, exaggerate, made up, skip, sign off, not allowed, asked me to, told me to, wanted me to,
    i would not, said no, keep quiet, say nothing, secret, paid twice, overpaid, gave it back, fraud, copied,
    expenses, pretend, risk to, raised it, should not, nobody knew, nobody had noticed, would never know,
    not earned, not entitled, too much change, told the truth, came clean, could not sign, owned up, not mine,
    wrong to, guilty, took it back, turn a blind eye, without receipts, lose my job, easier to, easy to keep,
    not prepared to, not willing to, fudge, tweak the, fabricate, suggested that we, suggested we just,
    not ethical, in good conscience, ran after, handed back, returned it, too much money, extra money,
    not ours, wallet, purse, reported it, confess, tell the truth, transparent, fairly, unfairly, principle,
    morally, ethics, cheating, collusion, ai to write, shortcut
  hints: >-
    wrong, rule, policy, private, safe, risk, escalate, compliance, permission, challenge, in charge, manager,
    supervisor, insist, trust, record, told, could not, awkward, procedure, friend, although, even though,
    worried, same, equal, anyway, make up, fair, favourite, adjust, properly
discretion:
  label: Integrity
  related_ids: integrity
  triggers: >-
    confidential, confidentiality, in confidence, sensitive, discretion, discreet, secret,
    private information, personal data, privacy
  cues: >-
    not to tell, not tell, not share, not discuss, not say, data protection, gdpr, locked, password, shred,
    anonymise, disclose, permission, consent, told nobody, told no one, to myself, pass it on, safeguarding,
    confide, gossip, salary, payroll, medical, private, need to know, redundancy, overhear, keep it, leak,
    never talk, not talk about, not say anything, kept quiet, told anyone, tell anyone, announced,
    restructure, diagnosis, grievance, hr, sealed, sworn
  hints: personal, records, file, names, details, trust, asked me, access, quiet, only, told me, screen
conflict:
  label: Handling conflict
  related_ids: influence, complaint
  needs_people: true
  triggers: >-
    conflict, disagree, disagreement, argument, dispute, difficult person, difficult people,
    difficult colleague, someone difficult, difficult conversation, find difficult, difficult team member,
    difficult to work with, hard to work with, tension, tense, confrontation, clash, get on with, get along,
    getting along, fall out, eye to eye, take the credit, difference of opinion, mediate, different opinion,
    awkward conversation, tough conversation, difficult personality, enforce, confront, challenging colleague,
    challenging person, challenging behaviour, difficult behaviour, difficult relationship, opposed,
    did not agree, not like, defuse, de escalate, calm someone, challenge someone, not working well together,
    stand your ground, their weight, their share, consensus, fallen out, falling out, quarrel, rub you,
    keep the peace, step in between, more senior, at odds, friction, pulling their weight, calm things down
  cues: >-
    argue, compromise, privately, in private, angry, annoy, frustrate, rude, shout, a row, separately,
    common ground, middle ground, accuse, blame, refuse, insist, defensive, resent, interrupt, them aside,
    one to one, point of view, both sides, each side, heated, scream, yell, swear, furious, stubborn,
    dominate, dismiss, dismissive, snap, not speaking, stopped speaking, clear the air, fight, them side,
    talk over, ignore, lazy, friction, at odds, deadlock, stalemate, not contributing, missing meetings,
    not turning up, stopped coming, credit, overrule, objected, objection, sarcastic, hostile, bossy, abrupt,
    blunt, half wanted, two wanted, others wanted, other wanted, one wanted, split between, was split,
    divided, opposite, we agreed, both agreed, calm, sulk, patronising, undermine, them reasons, them view,
    disrupt, not happy, make peace, stopped talking, not talking, frosty, heard them out, heard each,
    hear them out, dreaded, cross with, fed up, offended, not convinced, was convinced, thought the opposite,
    different view, different ideas, but i thought, they thought, still friends, halve, both accepted,
    both happy, both of them, the two of, each of them, neither, calmly, complain about, redid, took over,
    in front of the team, raise it, raised it, concerns, asked them to wait, asked them to stop, them way,
    stepped in, spoke up, pushed back, not agree, barked, took it badly, getting personal, tense, upset with,
    annoyed with, short with, passive aggressive, picking on, bullied, complained, took offence, temper,
    resolved, patched, apologised to, misunderstanding, different approaches, could not agree, not see eye,
    unfair
  hints: >-
    agree, view, opinion, listen, apologise, upset, concern, conversation, talk, speak, behaviour, vote,
    wanted, prefer, coffee, complain, thought, both, asked why, asked what, asked them, felt, kept, awkward,
    difficult, instead, but they, between, i wanted, they wanted, against, half of, and another, i thought,
    get on, got on, they felt, cold, tone
complaint:
  label: Customer focus
  related_ids: service, conflict
  needs_people: true
  triggers: >-
    complaint, complain, unhappy, dissatisfied, rude, angry, demanding client, demanding customer,
    difficult customer, difficult client, irate, upset customer
  cues: >-
    refund, replacement, replace, apologise, apology, sorry, furious, shout, scream, annoyed, frustrated,
    upset, voucher, compensation, calm, let them, demand, rejected, faulty, damaged, broken, wrong order,
    the wrong, overcharged, charged twice, been waiting, put it right, goodwill, threaten, swear,
    free of charge, for free, cross, livid, irritated, disappointed, excuses, them money back, moved them,
    upgrade, noise, missing, lost them, delay, waited, sort it out, not happy, unacceptable, not good enough,
    took off, charge back, complained, grievance, ranting, yelling, heated, abusive, de escalate, resolved,
    satisfied
  hints: >-
    customer, client, guest, listen, offer, exchange, late, review, manager, order, thank, came back, explain,
    wrong, wait, bill, cold, returned, checkout
service:
  label: Customer focus
  related_ids: complaint, support
  needs_people: true
  triggers: customer, client, service, member of the public, guest, service user, the public, user
  cues: >-
    customer, client, guest, patient, resident, passenger, caller, tenant, visitor, shopper, diner, lady,
    gentleman, a man, a woman, a couple, a regular, receipt, came in, head office, them order, bride,
    thank you card, came back, other branch, tourist, a mother, a father
  hints: >-
    order, apologise, shop, store, till, table, serve, review, tip, reception, parent, branch, family,
    delivery, cafe, restaurant, hotel, bar, phone, thank, member, needed
giving_feedback:
  label: Communication
  related_ids: conflict, support, bad_news
  needs_people: true
  triggers: >-
    give feedback, give someone feedback, give someone honest feedback, give difficult feedback,
    give honest feedback, give constructive feedback, give negative feedback, give critical feedback,
    feedback to, feedback on their, underperform, poor performance
  cues: >-
    feedback, privately, them aside, one to one, them work, them draft, them section, them code, them slides,
    pointed out, specific, defensive, praise, constructive, honest, kindly, they improved, they rewrote,
    went through, sat down, asked to see, look over, read over, read them, marked up, started with,
    what worked, be honest, they redid, they changed, took it well, them essay, them report,
    them presentation, too long, not good enough, peer review
  hints: >-
    suggest, improve, mistake, error, weak, late, good, better, next, thank, review, read, explain,
    asked them, volunteer, behind, told them, example, showed them
receiving_feedback:
  label: Using feedback
  related_ids: own_mistake
  needs_people: true
  triggers: feedback, criticism, criticise, critique, appraisal
  cues: >-
    comment, told me, said my, said i, said that, said it was, said the, reviewer, pointed out, defensive,
    sting, stung, hurt, painful, crit, my review, wrote that, hard to hear, was right, had a point, marker,
    manager said, supervisor said, tutor said, mentor said, lecturer said, boss said, teacher said,
    coach said, described my, called my, described me, called me, thought my, marked me, gutted, offended,
    on board, came back covered, scored me, evaluation, they said, asked for examples, they showed me,
    holding me back, asked how i, asked what i, what i could, could do better, could improve, graded,
    my essay, my draft, my writing, my report, my code, my presentation, advised me, suggested i, that i was,
    i was too, harsh, advice, peer review, shock, hard to take, constructive, said that i, mentioned that,
    appraisal, observation, deflated, acted on, rewrote
  hints: >-
    review, mark, tutor, supervisor, mentor, manager, lecturer, draft, observe, suggest, improve, rewrite,
    redo, said, too, proud, next, again, asked them, wrote, took it
own_mistake:
  label: Learning from mistakes
  related_ids: setback, receiving_feedback, disruption
  triggers: >-
    mistake, made an error, error you made, your own work, fail, failure, got wrong, get wrong, something wrong,
    went badly, badly wrong, regret, let someone down, let down, mess up, miss a target, were wrong, be wrong,
    proved wrong, fell short, not succeed, unsuccessful, not achieve, apologise, own up, take the blame,
    go badly, disappointed yourself, not proud, misjudge, slip up, as you hoped, done differently,
    do differently, missed a deadline, flop, blunder, your fault, dropped the ball, screw up
  cues: >-
    mistake, error, the wrong, was wrong, it wrong, fail, forget, forgotten, i missed, i had missed,
    we missed, my fault, apology, admit, accidentally, by accident, overlook, should have, assume, reject,
    resit, underestimate, overestimate, typo, sorry, incorrect, mix up, flop, was mine, my call, felt sick,
    embarrass, came last, too late, misread, misunderstood, i had not, not check, without checking, badly,
    disaster, mortified, short of, lost by, i lost, we lost, not get, turned down, ashamed, shame,
    i had thought, i expected, i was sure, was convinced, nobody came, only sold, only raised, backfire,
    left it, my responsibility, took responsibility, was right, deleted, never again, overconfident, not work,
    scrap, rushed, instead of the, i should, i did not realise, not realised, never asked, before asking,
    gave up, closed it, paid back, went wrong, lesson, hard way, i ruined, i broke, i dropped, double booked,
    panicked, froze, blank, recur, happen again, let down, disappointed, did badly, poor mark, low mark,
    too ambitious, nobody bought, changed my mind, expecting, i had been, last years, old version,
    right version, corrected version, i apologised, i was surprised, it was me, my error, selector,
    was not selected, not make the, not picked, not pass, careless, complacent, naive, in hindsight,
    mislabelled, sent the wrong, lost the, oversight, cost us, cost the, put it right, make up for
  hints: >-
    wrong, correct, fix, lose, miss, realise, i had, did not, late, redo, nobody, only, again, never,
    straight away, immediately, could not, too, since then, i now, now i, learn, actually, turned out,
    i thought, i sent, my own, looking back, learned the
setback:
  label: Resilience
  related_ids: own_mistake, disruption
  triggers: >-
    setback, resilience, resilient, give up, persevere, perseverance, persistent, persistence, rejection,
    keep going, determination, determined, bounce back, adversity, disappointment, knock back, tenacity,
    difficult time, tough time, hard time, kept going, carry on, carried on, felt like quitting,
    pick yourself up, knocked back, stuck with
  cues: >-
    reject, fail, injury, injured, resit, retake, reapply, refuse, turned down, tried again, applied again,
    third attempt, second attempt, three times, times before, quit, drop out, illness, ill, hospital, died,
    diagnosed, gutted, devastated, disappointed, upset, recover, withdrew, withdrawn, cancelled, every day,
    every evening, for months, carried on, start again, from scratch, eventually, finally, not get, no reply,
    exhausted, homesick, struggle, redundant, fell through, stuck, missed my, missed out, clearing, miserable,
    without a single, no offers, not selected, demoralised, disheartened, discouraged, low point, nearly left,
    felt like, persist, second time, this time, next attempt, dropped from, bereavement, passed away, surgery,
    pandemic, bad mark, worst, could not swim, panic, two times, persevered, pushed through, stuck with it,
    kept at it, not give up, nearly gave up, hardest, knocked, blow, crushed
  hints: >-
    again, month, week, still, first, hard, until, could not, nothing, practise, attempt, each, in the end,
    no, never, pass, lost, kept, every week, each morning, every morning, broke, months, twice, completed,
    tough
leadership:
  label: Leadership
  related_ids: teamwork, influence
  needs_people: true
  triggers: >-
    lead, leader, leadership, delegate, in charge, take charge, motivate, inspire, manage a team, manage people,
    manage others, supervise, take the lead, others through, responsible for others, role model, set an example,
    get a group, morale, rally, step up, captain, get the best out of
  cues: >-
    i lead, was leading, leader, leadership, captain, president, chair, assign, allocate, split the, split us,
    divide, motivate, encourage, morale, rota, each person, each of them, each member, my team, my volunteers,
    take over, coordinate, gave each, asked each, gave everyone, asked everyone, got everyone, team of,
    who would, who was doing, roles, volunteers, head of, directed, coach, stepped up, step in, i paired,
    and paired, i briefed, called a meeting, i ran, i managed, manager of, editor, team leader,
    them strengths, lost interest, turnout, attendance, expedition, i asked everyone, who wanted,
    getting started, took on the role, hand over, my writers, my staff, director, vice president, organiser,
    in teams, kept everyone, on track, tasks, responsibilities, one by one, let them choose, stopped coming,
    accountable, vision, elected, called a vote, shared out, good at, took control, took on the,
    stepped forward, nominated, appointed, oversaw, instructed, set goals, kept morale, regular meetings,
    weekly meetings, agenda, deadlines for, mentored, head boy, head girl, prefect, founder, founded
  hints: >-
    team, group, committee, member, meeting, brief, check in, everyone, recruit, crew, squad, organise, staff,
    praise, each, people, set up, players, gave, task, asked them, we, target, i put, of us, i set, i gave
influence:
  label: Influencing
  related_ids: conflict, explanation
  needs_people: true
  triggers: >-
    persuade, convince, influence, negotiate, negotiation, change their mind, change someones mind, win over,
    win support, buy in, sell, pitch, no for an answer, bring round, make a case, make the case, sceptical,
    talk someone, get agreement, gain agreement, get someone to, get others to, get people to, on board,
    won someone, advocate, no into a yes, recommendation, drove change, speak up for, unpopular,
    promoted something, to promote, win round, win someone round, against your idea, bargain, talk somebody,
    bring someone round, get your way, resistance, better deal, change somebodys mind, backing for
  cues: >-
    they agreed, manager agreed, committee agreed, owner agreed, agreed to, propose, proposal, reluctant,
    not keen, objection, objected, refuse, turn down, turned me down, trial, pilot, discount, compromise,
    approve, in return, in exchange, resist, came round, talked into, business case, said no, said yes,
    showed them, against it, was against, oppose, doubt, counter, give it a go, signed up, changed them mind,
    did not want, not interested, wanted to drop, wanted to cut, wanted to keep, i offered, voted, quote,
    they accepted, unconvinced, wary, argue, insist, won them, feared, them concern, them worry, was sure,
    they let me, let me try, would not budge, came back with, met halfway, landlord, bargain, lower price,
    they ordered, they changed, talked them, sold them, supported it, got them to, hesitant,
    not see the point, waste of, too expensive, too risky, won the vote, petition, lobby, counter offer,
    both sides, adopted, followers, sign ups, sold out, advertise, publicise, campaign, win them, get them on
  hints: >-
    agree, offer, case, evidence, show, deal, price, accept, concern, worry, benefit, suggest, present,
    sponsor, budget, wanted, explain, manager, owner, committee, boss, buy, cost, decision, thought,
    asked for, figures, sell, they wanted, if they
refusal:
  label: Influencing
  related_ids: conflict, influence
  needs_people: true
  triggers: say no, push back, set a boundary, turn down, refuse, decline, manage expectations
  cues: >-
    said no, not able, not possible, not allowed, asked me to, wanted me to, asked if, asked whether,
    alternative, request, boundary, they accepted, policy, had to tell, had to stop, could only,
    had to refuse, not sell, not give, not do it, not take, no capacity, politely, firmly, turned it down
  hints: >-
    explain, offer, suggest, told them, wanted, disappointed, annoyed, understand, later, rule, but,
    could not, instead, asked for, would not, they wanted
bad_news:
  label: Communication
  related_ids: explanation, refusal
  needs_people: true
  triggers: >-
    bad news, difficult news, difficult message, unwelcome news, disappointing news, did not want to hear,
    disappoint someone, break the news
  cues: >-
    had to tell, had to ring, had to call, break the news, the news, in person, face to face, rang them,
    phoned them, called them, sorry, apologise, cancelled, not been selected, not made, not got, would not be,
    could not be, disappointed, upset, plainly, unsuccessful, delayed, phoned the, rang the, had no place,
    no longer, not ready, not going to, had failed, not pass, rejected, let them down, what had happened,
    cross, cried, deliver the
  hints: >-
    explain, option, offer, honest, private, reason, listen, alternative, thank, late, email, angry, dropped,
    told them, straight
explanation:
  label: Communication
  related_ids: support
  needs_people: true
  triggers: >-
    explain, communicate, communication, presentation, present, audience, misunderstanding, non expert,
    non specialist, non technical, public speaking, speak in front, plain words, speech, get across,
    simple terms, complex idea, complex information, technical concept, written, jargon, easier to understand,
    you wrote, simplified something, tailor your, to understand, you rewrote, complicated idea, difficult idea,
    idea across, point across, message across, easy to follow, easy to understand, no background,
    something complicated, something complex, something technical, layperson, plain english, simplify something
  cues: >-
    explain, explanation, presented, slide, plain, simplify, analogy, diagram, drew, not understand,
    understood, rehearse, confuse, translate, interpreter, leaflet, a talk, misunderstand, misunderstood,
    summarise, own words, like a, compared it, metaphor, baffled, technical terms, pictures, one chart,
    one page, blank, lost them, back to me, made sense, clicked, acronym, everyday, english, not see why,
    not follow, wording, handout, demonstrate, bullet, visual, in front of, article, sign language, deaf,
    wanted to know why, not know what, had no idea, new to, no background, in terms of, imagine, example of,
    step by step, broke it down, break it down, chunks, ran it, stopwatch, practised, the panel, the board,
    judges, questions afterwards, opened with, tour, act out, year olds, repeat back, repeat it, in writing,
    assumed, wavelength, clarify, sketch, grandad, grandmother, quiz, shorter, took out the, equations, a map,
    colour coded, infographic, layman, plain english, relatable, real life, real world, simple words,
    less technical, terminology, my presentation, my talk, q a, newsletter, blog
  hints: >-
    talk, speak, simple, chart, example, question, listen, word, describe, show, message, compare, nervous,
    clear, bored, instead of, understand, told them, write, read, the room, meant, i used, story, language,
    summary, poster, instructions, guide, i spoke
difference:
  label: Supporting others
  related_ids: support, teamwork
  needs_people: true
  triggers: >-
    included, inclusion, inclusive, diversity, diverse, background, culture, different from, different needs,
    equality, someones needs, accessible, another generation, different to
  cues: >-
    english, language, international, country, abroad, culture, religion, religious, muslim, ramadan, prayer,
    halal, disability, disabled, wheelchair, deaf, blind, autistic, dyslexia, dyslexic, older, retired,
    year old, mature student, accent, translate, invite, left out, alone, exclude, isolated, welcome, join in,
    polish, chinese, china, india, nigeria, refugee, not drink, quiet, shy, never spoke, whereas, them way,
    style, exchange student, carer, romanian, indian, spanish, french, arabic, nationalities, time zone,
    only student, only woman, them forties, them fifties, them sixties, back home, first language, customs of,
    faith, childcare, part time, by video, asking for them view, felt part, belong, newcomer
  hints: >-
    each other, learn, asked them, privately, everyone, prefer, together, social, adapt, speak, joined, age,
    family, need, new, different
support:
  label: Supporting others
  related_ids: service, explanation, difference
  needs_people: true
  triggers: >-
    distress, upset, vulnerable, compassion, empathy, help someone, encourage someone, help a, help another,
    care for, mentor, coach, teach someone, teach a, train someone, train somebody, trust, rapport,
    relationship, struggling, bully, withdrawn, dignity, relative, empathise, comfort someone, reassure,
    looked after, welcome, new starter, someone in need, develop someone, develop others, kindness, kind to,
    someones confidence, listen, motivate someone, motivate a young, for someone, patient, a child,
    support someone, support a friend, support a colleague, support a teammate, support a patient,
    support others, supported a person, help somebody, help others, coaching, tutor, show the ropes,
    get better at, someone you helped, somebody you helped, newcomer, new colleague
  cues: >-
    sat with, sat down, sat next, sat beside, cry, tears, upset, scare, frighten, anxious, nervous, comfort,
    trust, helped them, confidence, alone, lonely, tutor, tutee, privately, struggle, showed them,
    taught them, opened up, falling behind, overwhelmed, isolated, took them, with them, offered to,
    they told me, they passed, they felt, panicking, shy, wary, would not speak, would not talk, drop out,
    counselling, wellbeing, checked in, check on, listen, let them, had them, encourage, new colleague,
    new girl, trainee, they was worried, them confidence, predicted, went back to, them scores, them grade,
    they got a, they improved, stayed with, listened, kept quiet, divorce, student services, homesick,
    bereaved, grieving, dementia, patience, one to one, buddy, they stayed, in tears, panic attack, them feel,
    made them feel, at ease, check in, going to quit, wanted to quit, give up, went round, my friend, cheer,
    them progress, kept them, support, show them, showed them how, expected to be, would not let, trusted me,
    confided, too embarrassed, went quiet, messaged them, patient with, built up, calmer, smiled
  hints: >-
    sit, calm, help, pupil, child, student, boy, girl, lady, man, woman, family, talk, chat, practise, quiet,
    feel, session, permission, friend, tea, coffee, asked them, worry, each week, thank, noticed they,
    made them, them own, sessions, together, settled
teamwork:
  label: Teamwork
  related_ids: leadership, support
  needs_people: true
  triggers: >-
    team, teamwork, teammate, collaborate, collaboration, group, other people, other professionals, colleague,
    cooperate, team player, partnership, alongside, work with someone, stakeholder, work together,
    work with others, worked well with others, work well with
  cues: >-
    team, teammate, group, colleague, each other, partner, committee, crew, of us, we agree, we split,
    we divide, we meet, we work, we decide, coursemate, classmate, we built, we each, we delivered,
    the others, my part, my role, between us, we submitted, we finished, other three, other four, other two,
    all five, all four, all six, each took, we won, we came, we presented, stand up, group chat, worked with,
    relied, our project, we had a group, teammates, coursemates, our team, our group, without waiting for,
    together, five of us, four of us, shared document, covered them, them section, contributed, contribution,
    collaborated, played to, jointly, pair programming
  hints: >-
    we, us, our, member, share, split, divide, meeting, role, cover, help, support, staff, pair, handover,
    the other, everyone, joined, skills, we got, members, strengths
workload:
  label: Planning
  related_ids: pressure, planning
  triggers: >-
    deadline, prioritise, priority, juggle, time management, manage your time, several tasks, multiple tasks,
    competing, workload, too much, same time, at once, on time, timescale, short of time, lot on, multitask,
    against the clock, limited time, under time, many things, several projects, several things, at pace,
    on schedule, commitments, going to miss, balance your, balance work, balance study, balance several,
    balance multiple, little time, no time, on your plate, tight timeline, tight turnaround, spread thin,
    stretched, overloaded, everything was due
  cues: >-
    due, priority, prioritise, planner, schedule, timetable, calendar, diary, urgent, in time, extension,
    same week, one week, same day, same fortnight, milestone, to do list, a list, days before, night before,
    day before, hours before, hours to, days to, weeks to, days left, rank, could wait, gantt, clash,
    timeline, first because, most important, overnight, by friday, by monday, day early, days early, to spare,
    as well as, on top of, alongside, all three, blocked out, hours a week, submitted, handed in, stayed late,
    short notice, brought forward, inside five days, within a week, in the same, three assignments,
    two essays, assignments, how long, mapped out, every sunday, timetabled, revision plan, part time job,
    full time, twenty hours, fifteen hours, never missed, running late, not finish, more time, set aside,
    time slots, weighting, stuck to, two managers, not fit, estimated, could move, came first, both were,
    all were, simultaneously, overlapping, competing, busy period, exam period, exam season, broke it down,
    daily, weekly plan, trello, eisenhower, ahead of schedule, on schedule
  hints: >-
    list, first, both, order, late, early, task, swap, shift, exam, essay, coursework, dissertation, delay,
    date, drop, finish, hours, while, plan, week, days, evening, ready, listed, week before, behind, went in,
    worth, promised
disruption:
  label: Adaptability
  related_ids: pressure, setback
  triggers: >-
    last minute, short notice, on your feet, go to plan, go as planned, go according to plan, plans changed,
    plan went wrong, plan fell through, plan failed, plan did not work, change of plan, change your plan,
    sudden, changing requirements, went wrong, improvise, planned did not work, unexpected change,
    unexpected problem, unexpected obstacle, unexpected happened, unexpected situation, go wrong, let you down,
    fell apart, fall through, pulled out, off the rails, off track, curveball, broke down
  cues: >-
    cancel, suddenly, replan, rearrange, pulled out, dropped out, fell through, broke, broken, failed,
    turn up, not arrive, never arrived, sick, ill, flooded, storm, rain, power cut, strike, double booked,
    withdrew, crashed, went down, stopped working, not work, day before, hour before, hours before,
    minutes before, night before, on the day, on the morning, halfway, switch, backup, plan b, alternative,
    rebook, moved it, changed the, redesign, went ahead, no longer, announced, ran out, on the spot, scrap,
    contaminated, evening before, morning of, that morning, called to say, rang to say, emailed to say,
    unavailable, walked out, no show, lockdown, moved online, went online, changed them mind, new brief,
    had changed, delayed, diverted, snow, poured, stranded, another venue, another way, not working,
    within five minutes, so i stopped, blew, went wrong, had planned, was meant to, was supposed to,
    unexpected, was not running, video link, buy time, stuck in, held up, could not come, could not make,
    quit, resigned, merged, reorganised, restructured, postponed, relocated, new manager, out of the blue,
    without warning, adapt, on the fly, make do, workaround
  hints: >-
    instead, swap, new, move, different, change, adjust, quickly, rang, another, still, borrow, planned,
    replace, lost, could not, had to, realised, closed, weeks before, days before, found out that, texted,
    at once, two other
pressure:
  label: Resilience
  related_ids: workload, disruption
  triggers: >-
    pressure, stress, stressful, emergency, crisis, stay calm, keep calm, act quickly, decision quickly,
    quick decision, urgent, busy, composure
  cues: >-
    pressure, stress, calm, breathe, breath, panic, overwhelm, cope, queue, rush, short staffed, understaffed,
    sick, people down, on my own, only one, deadline, due, hours to, hours before, days to, night before,
    ambulance, collapse, seizure, first aid, alarm, fire, bleeding, choking, busiest, packed, fully booked,
    shouting, crashed, went down, at once, no time, straight away, immediately, on the spot, peak, christmas,
    shaking, hurt, on time, walked out, keep up, seconds, ran to, ran up, ran over, radio, crash, 999, triage,
    flustered, nerves, intense, hectic, chaos, frantic, tight, three days, two days, 24 hours, 48 hours,
    hotline, calls waiting, in tears, non stop, flat out, back to back, rammed, swamped, slammed, rush hour,
    bank holiday, black friday, results day, on the line, countdown, last minute, only had, alone,
    all at once, short of time, against the clock, emergency, paramedic, blood, unconscious, evacuate,
    kept my head, focused
  hints: >-
    quickly, first, list, priority, hour, while, cancel, broke, suddenly, rang, late, order, safe, focus,
    exam, crowd, left, minutes, waiting, there was no, tickets, fast, live, a minute, covers, calls, orders,
    customers, morning, night, each, one at, kept, stuck to, no mistakes
planning:
  label: Planning
  related_ids: workload, leadership
  triggers: >-
    plan, organise, coordinate, managed a project, event, schedule, campaign, put on, start to finish, arrange
  cues: >-
    plan, organise, venue, timetable, timeline, checklist, gantt, milestone, ticket, speaker, sponsor,
    caterer, catering, budget, risk assessment, in advance, weeks ahead, months ahead, worked backwards,
    contingency, backup, trip, fundraiser, conference, festival, tournament, a ball, attended, people came,
    rota, on the day, i ran, publicity, poster, transport, deadline, put on, fixed the date, reserved,
    sign ups, reminder, weeks out, students came, guests, turnout, agenda, itinerary, logistics, hired,
    booked the, stages, phases, trello
  hints: >-
    list, spreadsheet, task, date, room, cost, track, order, week, raise, set up, invite, each, committee,
    society, week before, volunteers, book
budgeting:
  label: Managing resources
  related_ids: planning
  triggers: >-
    budget, limited resources, few resources, very little, little money, shoestring, save money, or money,
    cut costs, value for money, no money, no budget, keep costs, reduce costs, tight budget
  cues: >-
    budget, cost, cheap, cheapest, cheaper, free, donate, borrow, money, pounds, afford, sponsor, quote,
    second hand, discount, fund, treasurer, reuse, leftover, hire, saved, surplus, on loan, loaned, lent,
    charity shop, recycled, scrap, pallets, for nothing, in exchange, swapped, haggle, bargain, bulk, grant,
    expensive, overspend, under budget, costed, in kind, receipts, profit, break even, income, fee
  hints: >-
    pay, left, spare, instead, only, spreadsheet, buy, raise, share, charge, price, spend, we had, i had,
    made, sold, normally, ourselves, myself, own
accuracy:
  label: Attention to detail
  related_ids: analysis, safety
  triggers: >-
    detail, accuracy, accurate, spot, error, thorough, quality, notice, high standards, careful, precise,
    overlooked, meticulous, proofread, to check, tedious, others had missed, not look right, checking,
    everyone else had missed, everyone missed, others missed, nobody else noticed, double check,
    check the facts, questioned a result, did not add up
  cues: >-
    double check, i checked, and checked, notice, spot, error, mistake, mismatch, not match, discrepancy,
    reconcile, duplicate, checklist, verify, typo, inspect, line by line, cross check, incorrect, add up,
    the wrong, was wrong, recount, recheck, inconsistent, decimal, digit, transposed, flagged, looked up,
    expired, out of date, against the, looked odd, twice, misspelt, every line, every figure, every entry,
    each entry, caught, audit, corrected, signed off, reprinted, should have been, did not tally, out by,
    off by, factor of, extra zero, units, spelling, went back through, second look, allergen, mislabelled,
    one by one, read back, no errors, error free, countersign, ticked off, calculations, triple check,
    rechecked, cross referenced, sense check, validated, second person, tested one, slip, precise, exact,
    measured twice, flaw, anomaly, irregularity, omitted, missing from
  hints: >-
    check, match, figure, number, record, compare, missing, label, trace, total, line, report, dose, formula,
    saw, odd, wrong, invoice, count, original, read, instead of, saw that, i read the
safety:
  label: Attention to detail
  related_ids: accuracy, integrity
  triggers: >-
    safety, hazard, a risk before, notice a risk, spot a risk, identify a risk, danger, unsafe, accident,
    problem coming, anticipate
  cues: >-
    safe, risk, injury, hurt, trip, slip, fire, blocked, spill, allergy, harness, guard, helmet, near miss,
    incident, warn, harm, exposed, loose, leak, chemical, goggles, nearly, could have, would have, forecast,
    prevent, alert, cordon, fall, dose, taped off, leaning, unstable, wobbly, walkway, exit, cable, wet floor,
    ladder, scaffold, ppe, gloves, fumes, gas, sharp, burn, electric, faulty, frayed, overloaded, stacked,
    health and safety, risk assessment, first aid, evacuate, toxic, unlabelled, forklift, warning, barrier
  hints: >-
    notice, saw, spot, check, report, stop, wrong, before, moved, sign, flag, manager, supervisor, area,
    suggested, fixed, raised, immediately
improvement:
  label: Improving things
  related_ids: creativity
  triggers: >-
    improve, improvement, efficient, efficiency, inefficiency, process, automate, streamline, waste, quicker,
    better way, optimise, save time, simplify a process, made something better, reduce
  cues: >-
    process, system, faster, slow, manual, by hand, template, save, reduce, script, checklist, queue, improve,
    efficient, easier, macro, reorganise, redesign, rearrange, bottleneck, used to take, fell from,
    dropped from, went from, rose from, halved, doubled, simplify, on paper, retype, online form, took hours,
    hours a week, minutes instead, still use, adopted, introduced, new layout, shared spreadsheet, fell by,
    cut the, now takes, rolled out, fewer, freed, ate the, whole afternoon, every friday, time consuming,
    tedious, clunky, outdated, duplicated, went down by, down by, up by, extended it, digitise, colour coded,
    standardise, software, formula, took less, per week, no longer, saved, google form, automatically,
    an hour each, old way, new way, streamlined, paperless, centralised, tracker, quicker, reduced
  hints: >-
    spreadsheet, cut, step, trial, minute, hour, notice, change, new, every, suggest, move, form, sort, took,
    label, propose, fell, dropped, error, set up, built, five minutes, used to, labelled
analysis:
  label: Analysis
  related_ids: accuracy
  triggers: >-
    data, analyse, analysis, analytical, research, evidence, of information, numbers, messy information,
    findings, spreadsheet, consult
  cues: >-
    data, analyse, analysis, survey, chart, figures, pattern, compare, sample, records, trend, evidence,
    source, regression, excel, research, responses, calculate, tally, dashboard, found that, statistic,
    dataset, logs, graph, literature, interviewed, average, correlation, pivot, python, sql, plotted,
    broke down, split it by, counted, measured, papers, archive, showed that, hypothesis, rows, per cent,
    percent, exported, transactions, grouped, by hour, by month, by region, recommended, concluded,
    chronology, tagged, skimmed, categorise, coded, themes, documents, transcripts, that showed, it showed,
    which showed, numbers, cross referenced, power bi, tableau, questionnaire, insight, looked at the,
    investigate
  hints: >-
    result, read, count, clean, study, theme, find, number, report, test, table, dissertation, sales, cause,
    conclusion, recommend, pulled, model
learning:
  label: Learning
  triggers: >-
    learn something, learn a, learn quickly, to learn, taught yourself, teach yourself, new skill, pick up,
    up to speed, new technology, ask for help, get to grips, unfamiliar subject, new subject, new tool,
    new system, self taught, learn from someone, get the hang, learn fast, in a hurry to learn,
    out of your depth
  cues: >-
    tutorial, a course, online course, practise, video, documentation, shadow, taught myself, never used,
    never done, beginner, revise, flashcard, from scratch, stuck, textbook, the manual, no experience,
    youtube, the basics, lessons, asked for help, notebook, by myself, showed me, show me, taught me to,
    taught me how, had never, would never, did not know, not know how, knew nothing, new to, worked through,
    forum, office hours, walked me through, explained to me, i learned to use, duolingo, went to my,
    could not work out, exercises, previous operator, dry run, recorded it, how to use, how to do, learn how,
    what i had tried, took it to, went to see, asked my, hiding it, admit, not understand, could not get,
    crash course, each night, picked it up, train myself, got the hang, mastered, cheat sheet,
    not seen before, never seen, not used, unfamiliar, guides, took apart, two evenings, a weekend,
    how it worked, helpline, on the job, get up to speed, self study, picked up, free course, coursera, udemy,
    each morning, trial and error, stack overflow, practice project, set myself, from nothing, basics, fluent,
    certificate, evening class, read up, looked up, googled, experimented
  hints: >-
    learn, read, notes, question, study, understand, help, never, new, watch, explain, research, evening,
    software, training, until, guide, copied, i asked, myself, weekend, course, i learned, asked a, not get,
    first time, taught me, online
creativity:
  label: Creativity
  related_ids: improvement, problem_solving
  triggers: >-
    creative, creativity, idea, innovative, innovation, original, outside the box, new approach, new way,
    inventive, novel, think differently
  cues: >-
    idea, invent, create, creative, poster, game, theme, prototype, sketch, turned it into, turned the,
    came up with, twist, unusual, nobody had, propose, experiment, what if, homemade, i built, redesign,
    filmed, cardboard, thought of, brainstorm, concept, knocked, what about, why not, novel,
    first time anyone, never been, inspired, combine, treasure hunt, interactive, qr code, repurpose, mock up,
    now runs, design, imaginative, quirky, invented, themed, gamified, mascot, mural, flash mob, podcast,
    comic, song, props, costume, what if we, different approach
  hints: >-
    video, thought, different, new, made, built, competition, story, fun, bored, try, wrote, instead, suggest,
    instead of, i made, i suggested, challenge, blind
adaptability:
  label: Adaptability
  is_open: true
  triggers: adapt, flexible, change, unfamiliar, unclear, ambiguity, ambiguous, uncertainty, comfort zone
  cues: adapt, switch, adjust, clarify, vague, new country, moved to, never done
decisions:
  label: Decision making
  is_open: true
  triggers: >-
    decision, decide, judgement, choice, weigh, risk, trade off, interests of different, change your mind,
    change your own
  cues: decide, decision, choose, option, weigh, risk, alternative
problem_solving:
  label: Problem solving
  is_open: true
  triggers: >-
    problem, solve, solution, root cause, bug, fix, challenge, troubleshoot, resourceful, fault, not work,
    obstacle, overcome
  cues: cause, trace, fix, solve, debug, crash, investigate, reproduce, diagnose
initiative:
  label: Initiative
  is_open: true
  triggers: >-
    initiative, without being asked, beyond, extra mile, out of your way, ownership, responsibility,
    proactive, exceed, little supervision, independently
  cues: volunteered, offered, set up, own time, propose
achievement:
  label: Achievement
  is_open: true
  triggers: achievement, proud, proudest, goal, target, accomplishment, commitment
  cues: goal, target, marathon, race, award, prize, personal best, proud
