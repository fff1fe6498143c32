# What a question is about (`triggers`), and what an answer on that subject tends to say: `cues` are distinctive
# and `hints` only suggestive. All are matched by stem. Of the topics that a question triggers, the first is its main one.
# `related_ids`: topics whose stories often answer this one too, as owning up to a mistake shows integrity.
# `is_open`: almost any story can fit the topic. `needs_people`: a story with nobody else in it cannot fit.
integrity:
  label: Integrity
  related_ids: mistakes
  triggers: >-
    integrity, ethical, ethic, unethical, right thing, what was right, what is right, dishonest, honest,
    honesty, moral, principles, confidential, in confidence, speak up, stand up, raise a concern,
    challenge someone, challenge behaviour, break a rule, bend the rules, gift, expenses, unfair, unfairly,
    sensitive, discretion, your values, cut corners, inappropriate, impartial, discreet, whistleblow,
    under pressure to, tempted, stand by, stood by, uphold, against your, accountable for,
    follow the rules, breaking the rules
  cues: >-
    honest, honesty, dishonest, unfair, unfairly, refuse, decline, rule, false, falsify, lie, lied, cheat,
    plagiarism, plagiarise, steal, stolen, theft, truth, admit, own up, uncomfortable, not comfortable,
    confidential, confidentiality, in confidence, speak up, backdate, fake, mislead, illegal, unsafe,
    disclose, bribe, independence, overcharge, cover up, discriminate, bully, conscience, ethical, unethical,
    integrity, right thing, not right, was wrong, not to tell, pass it on, safeguarding, racist, sexist,
    offensive, nobody would have, could have hidden, could have kept, was mine, my fault, reported,
    whistleblow, anonymous, against policy, conflict of interest, data protection, locked, turn it down,
    hand it in, pocket, inflate, exaggerate, made up, skip, sign off, concern, not allowed, inappropriate
  hints: >-
    wrong, fair, policy, copy, private, privately, raise, safe, risk, escalate, compliance, permission,
    consent, challenge, in charge, should not, manager, supervisor, insist, trust, personal, record, told,
    tell, could not, would not, pressure, awkward, accept, procedure, went back, again
conflict:
  label: Handling conflict
  related_ids: influence, customers
  needs_people: true
  triggers: >-
    conflict, disagree, disagreement, argument, dispute, difficult person, difficult people,
    difficult colleague, someone difficult, difficult conversation, find difficult, difficult team member,
    difficult to work with, hard to work with, tension, tense, confrontation, clash, get on with, get along,
    fall out, eye to eye, take the credit, difference of opinion, mediate, different opinion,
    awkward conversation, tough conversation, difficult personality, enforce, confront, challenging colleague,
    challenging person, difficult relationship, opposed, did not agree, not like, personality clash, defuse, angry person,
    de escalate, calm someone
  cues: >-
    disagree, disagreement, argue, argument, conflict, tension, tense, clash, compromise, privately,
    in private, upset, angry, annoy, frustrate, calm, rude, shout, fall out, row, mediate, separately,
    common ground, accuse, blame, refuse, insist, defensive, awkward, resent, interrupt, take aside,
    one to one, point of view, both sides, each side, heated, scream, yell, furious, stubborn, dominate, dismissive, snap,
    not speaking, stopped speaking, clear the air, confront, fight, squared up, his side, her side,
    their side, talk over, ignore, lazy, friction, at odds, deadlock, not contributing, missing meetings,
    not turning up, took credit, paired with, undid, object, criticise
  hints: >-
    agree, side, view, opinion, listen, apologise, worry, concern, conversation, talk, speak, behaviour, vote,
    wanted, coffee, complain, hurt, thought, both, asked why, asked what, felt, late, explain, difficult
customers:
  label: Customer focus
  related_ids: support
  needs_people: true
  triggers: >-
    customer, client, complaint, service, member of the public, guest, service user, unhappy,
    dissatisfied, rude, the public
  cues: >-
    customer, client, guest, complain, complaint, refund, replacement, patient, resident, passenger, caller,
    tenant, visitor, shopper, diner, lady, gentleman, a man, a woman, a couple, a regular, voucher, receipt,
    came in, head office, her order, his order, their order, bride, landlady, thank you card, came back for
  hints: >-
    order, apologise, shop, store, till, table, serve, service, exchange, man, woman, review, tip, angry,
    upset, reception, parent, branch, relative, family, delivery, cafe, restaurant, hotel, bar, phone, thank,
    member, user
feedback:
  label: Using feedback
  related_ids: mistakes
  needs_people: true
  triggers: feedback, criticism, criticise, criticised, critique, appraisal
  cues: >-
    feedback, criticism, criticise, comment, told me, tell me, said my, said i, said that, say my, say i,
    reviewer, pointed out, point out, defensive, sting, stung, hurt, painful, crit, appraisal, my review,
    wrote that, hard to hear, was right, marker, manager said, supervisor said, tutor said, mentor said,
    lecturer said, boss said, told her, told him, described my, called my, described me, called me,
    thought my, marked me, too long, too much
  hints: >-
    review, mark, tutor, supervisor, mentor, manager, lecturer, advice, draft, observe, suggest, example,
    improve, rewrite, redo, user, said, too, honest
mistakes:
  label: Learning from mistakes
  related_ids: feedback
  triggers: >-
    mistake, made an error, error you made, your own work, fail, failure, got wrong, get wrong,
    something wrong, went badly, regret, let someone down, let down, mess up, miss a target, miss a deadline,
    were wrong, fell short, not succeed, unsuccessful, not achieve, apologise, own up, take the blame,
    go badly, disappointed yourself, not proud, misjudge, slip up
  cues: >-
    mistake, error, wrong, fail, failure, forget, forgotten, miss, my fault, apologise, apology, admit,
    own up, accidentally, by accident, overlook, should have, assume, reject, resit, underestimate,
    overestimate, typo, sorry, incorrect, mix up, flop, was mine, my call, felt sick, embarrass, came last,
    too late, misread, misjudge, had not, not check, messed up, badly, disaster, mortified, short of, blame,
    lost by, i lost, we lost, not get, turned down, ashamed, i had spent, i had thought, i thought
  hints: >-
    correct, fix, lose, realise, notice, did not, late, redo, spot, nobody, only, check, again, never, told,
    instead, could not, too
leadership:
  label: Leadership
  related_ids: influence
  needs_people: true
  triggers: >-
    lead, leader, leadership, delegate, in charge, take charge, motivate, inspire, manage a team,
    manage people, manage others, underperform, supervise, take the lead, led others, others through,
    responsible for others, role model, set an example
  cues: >-
    lead a, lead the, lead our, lead my, was leading, i lead, leader, leadership, captain, president, chair,
    delegate, assign, allocate, split the, divide, motivate, encourage, morale, rota, supervise, in charge,
    each person, my team, my volunteers, take charge, take over, coordinate, gave each, asked each, rang each,
    team of, who would, roles, volunteers, head of, directed, coach, stepped up, step in
  hints: >-
    team, group, volunteer, committee, member, meeting, brief, check in, everyone, recruit, crew, squad,
    organise, staff, praise, each, people, set up, players
influence:
  label: Influencing
  related_ids: conflict
  needs_people: true
  triggers: >-
    persuade, convince, influence, negotiate, negotiation, change their mind, change someones mind, win over,
    win support, buy in, sell, pitch, say no, push back, no for an answer, bring round, make a case,
    make the case, sceptical, talk someone, consensus, get agreement, gain agreement, get someone to,
    get others to, get people to, on board, won someone, advocate for an, no into a yes, stand your ground,
    recommendation, set a boundary
  cues: >-
    persuade, convince, agree, negotiate, propose, proposal, pitch, sceptical, reluctant, not keen, objection,
    refuse, turn down, turned me down, trial, pilot, discount, compromise, approve, in return, resist,
    came round, won over, talked into, business case, said no, said yes, showed her, showed him, showed them,
    against it, oppose, doubt, counter, give it a go, signed up, changed her mind, changed his mind
  hints: >-
    offer, case, evidence, show, deal, price, accept, concern, worry, benefit, suggest, present, vote,
    sponsor, budget, wanted, explain, manager, owner, committee, boss, mention, buy, sell, book, cost,
    decision
communication:
  label: Communication
  related_ids: support
  needs_people: true
  triggers: >-
    explain, communicate, communication, presentation, present, audience, bad news, difficult news,
    difficult message, misunderstanding, non expert, non specialist, non technical, public speaking,
    speak in front, plain words, listen, speech, get across, simple terms, complex idea, complex information,
    technical concept, written, jargon, easier to understand, you wrote, simplified something, tailor your
  cues: >-
    explain, explanation, presentation, presented, audience, slide, jargon, plain, simplify, analogy, diagram,
    drew, understand, rehearse, confuse, translate, leaflet, had to tell, break the news, the news, a talk,
    speech, simple terms, in person, face to face, misunderstand, summarise, in her own words,
    in his own words, like a, metaphor, baffled, technical terms, told her, told him, told them, attention,
    engage
  hints: >-
    talk, speak, simple, picture, chart, example, question, listen, word, language, summary, describe, show,
    message, compare, follow, nervous, story, phone, sorry, clear, bored, instead of
support:
  label: Supporting others
  related_ids: customers, communication
  needs_people: true
  triggers: >-
    distress, upset, vulnerable, compassion, empathy, support, help someone, encourage someone, help a,
    help another, care for, mentor, coach, teach someone, teach a, train someone, train somebody, trust,
    rapport, relationship, included, inclusion, inclusive, diversity, diverse, background, culture,
    different from you, struggling, bully, withdrawn, advocate, dignity, relative, empathise, comfort someone,
    reassure, looked after, welcome, new starter, someone in need, develop someone, develop others,
    showed kindness, act of kindness, kind to, fairness, someones needs, someones confidence
  cues: >-
    listen, sat with, sat down, sit with, cry, tears, upset, worry, scare, frighten, anxious, nervous,
    reassure, comfort, trust, helped her, helped him, helped them, help her, help him, support, confidence,
    included, invite, welcome, culture, alone, lonely, mentor, tutor, privately, struggle, showed her,
    showed him, show her, show him, taught, teach, new starter, opened up, asked her, asked him, ask her,
    ask him, behind, overwhelmed, isolated, took her, took him, with her, with him, offered to
  hints: >-
    sit, calm, help, patient, pupil, child, student, boy, girl, lady, man, woman, family, talk, chat,
    practise, language, quiet, feel, session, permission, she, he, friend, together, tea, coffee
teamwork:
  label: Teamwork
  related_ids: leadership, support
  needs_people: true
  triggers: >-
    team, teamwork, teammate, collaborate, collaboration, group, with others, other people,
    other professionals, together, colleague, their share, their weight, cooperate, team player, partnership,
    alongside, work with someone, stakeholder
  cues: >-
    team, teammate, group, together, colleague, each other, partner, committee, crew, of us, we agree,
    we split, we divide, we meet, we work, we decide, coursemate, classmate, we built, we had, we used,
    we each, we delivered
  hints: >-
    we, us, our, member, share, split, divide, meeting, everyone, role, cover, help, support, staff, pair,
    handover, workload
planning:
  label: Planning
  related_ids: leadership
  triggers: >-
    deadline, prioritise, priority, plan, organise, juggle, balance, time management, manage your time,
    several tasks, multiple tasks, competing, workload, too much, urgent, same time, at once, schedule,
    on time, timescale, short of time, lot on, multitask, against the clock, limited time, under time,
    coordinate, many things, several projects, several things, managed a project, at pace, trade off
  cues: >-
    deadline, due, priority, prioritise, plan, planner, schedule, timetable, calendar, diary, urgent, on time,
    in time, extension, same week, one week, all due, same day, same fortnight, milestone, juggle, to do list,
    a list, days before, night before, day before, hours before, hours to, days to, weeks to, organise, rank,
    could wait, gantt, clash, ahead of, timeline, at once, same time, first because, most important,
    overnight, by friday, by monday
  hints: >-
    list, first, went to, both, order, late, early, cost, spreadsheet, task, swap, shift, exam, essay, wait,
    track, delay, date, drop, finish, hours, minutes, money, submit, while
resources:
  label: Managing resources
  related_ids: planning
  triggers: budget, limited resources, few resources, very little, little money, shoestring
  cues: >-
    budget, cost, spend, cheap, cheapest, free, donate, borrow, money, pounds, afford, sponsor, quote,
    second hand, discount, fund, treasurer, price, pay, reuse, spare, leftover, hire
  hints: save, left, instead, only, spreadsheet, buy, raise, share
detail:
  label: Attention to detail
  related_ids: analysis
  triggers: >-
    detail, accuracy, accurate, spot, error, thorough, quality, notice, safety, hazard, high standards,
    careful, precise, overlooked, meticulous, proofread, to check, tedious
  cues: >-
    check, double check, notice, spot, error, mistake, mismatch, not match, proofread, discrepancy, reconcile,
    duplicate, checklist, verify, typo, accurate, hazard, inspect, line by line, cross check, incorrect,
    unsafe, add up, wrong, recount, inconsistent, trip, decimal, saw that, flagged, looked up, expired,
    out of date
  hints: >-
    match, figure, number, record, compare, correct, missing, label, trace, total, line, safe, risk, report,
    stop, dose, formula, saw, odd
improvement:
  label: Improving things
  related_ids: creativity
  triggers: >-
    improve, improvement, efficient, efficiency, inefficiency, process, automate, streamline, waste, quicker,
    better way, optimise, save time, saved money, simplify a process, made something better
  cues: >-
    process, system, automate, quicker, quickly, faster, slow, manual, by hand, template, save, waste, reduce,
    script, checklist, queue, improve, efficient, easier, macro, reorganise, redesign, bottleneck,
    used to take, fell from, halved, label, simplify
  hints: >-
    spreadsheet, cut, step, trial, minute, hour, notice, change, new, every, suggest, move, form, sort, took
analysis:
  label: Analysis
  related_ids: detail
  triggers: >-
    data, analyse, analysis, analytical, research, evidence, of information, complex information, numbers,
    messy information
  cues: >-
    data, analyse, analysis, survey, spreadsheet, chart, figures, pattern, compare, sample, model, records,
    trend, evidence, source, regression, excel, research, responses, dissertation, calculate, tally,
    dashboard, found that, statistic, dataset, logs, graph, literature
  hints: >-
    interview, result, read, percent, count, clean, study, paper, theme, find, number, report, test, table,
    guidance, grouped
learning:
  label: Learning
  triggers: >-
    learn something, learn a, learn quickly, to learn, taught yourself, teach yourself, new skill, pick up,
    up to speed, new technology, ask for help, get to grips, unfamiliar subject, new subject, new tool,
    new system, self taught
  cues: >-
    tutorial, course, practise, video, documentation, shadow, taught myself, teach myself, never used,
    never done, beginner, revise, flashcard, to learn, from scratch, stuck, textbook, manual, no experience,
    youtube, picked up, the basics, lessons, asked for help, notebook, by myself, showed me, ruled out,
    get to grips, had never, did not know how, new to, worked through
  hints: >-
    learn, read, notes, question, study, understand, help, never, new, online, watch, explain, research,
    small, evening, software, helpline, training, until, guide, copied
creativity:
  label: Creativity
  related_ids: improvement
  triggers: >-
    creative, creativity, idea, innovative, innovation, original, outside the box, new approach, new way,
    inventive, novel, think differently
  cues: >-
    idea, design, invent, create, creative, poster, game, theme, prototype, sketch, turned it into,
    came up with, twist, unusual, clue, suggest, nobody had, propose, experiment, what if, homemade
  hints: >-
    video, thought, different, new, made, built, competition, story, fun, bored, try, film, wrote, instead
adaptability:
  label: Adaptability
  is_open: true
  triggers: >-
    adapt, flexible, change, unexpected, last minute, short notice, on your feet, unfamiliar, unclear,
    ambiguity, ambiguous, uncertainty, comfort zone, go to plan, go as planned, go according to plan,
    plans changed, plan went wrong, plan fell through, plan failed, plan did not work, change of plan,
    change your plan
  cues: >-
    adapt, switch, instead, cancel, suddenly, adjust, replan, rearrange, unexpected, swap, alternative,
    clarify, change, pulled out, dropped out, last minute
  hints: new, move, different
resilience:
  label: Resilience
  is_open: true
  triggers: >-
    pressure, setback, resilience, resilient, give up, persevere, persistent, obstacle, overcome, stress,
    stressful, rejection, keep going, determination, bounce back, emergency, crisis
  cues: >-
    pressure, stress, setback, reject, fail, injury, calm, breathe, persist, keep going, panic, overwhelm,
    recover, cope
  hints: again, break, exercise, sleep, list
decisions:
  label: Decision making
  is_open: true
  triggers: decision, decide, judgement, choice, weigh, risk
  cues: decide, decision, choose, option, weigh, risk, alternative
  hints: either, pick
problem_solving:
  label: Problem solving
  is_open: true
  triggers: >-
    problem, solve, solution, root cause, bug, fix, challenge, troubleshoot, resourceful, fault, not work,
    went wrong
  cues: >-
    problem, cause, trace, fix, solve, solution, debug, crash, bug, fault, investigate, reproduce, diagnose
  hints: test, try, check
initiative:
  label: Initiative
  is_open: true
  triggers: >-
    initiative, without being asked, beyond, extra mile, out of your way, ownership, responsibility, proactive
  cues: volunteered, offered, nobody, set up, own time, without being asked, propose
  hints: notice, start, suggest
achievement:
  label: Achievement
  is_open: true
  triggers: achievement, proud, proudest, goal, target, accomplishment, commitment
  cues: goal, target, marathon, race, award, prize, achieve, personal best, proud, fitness
  hints: train, win, practise, grade, save, run
motivation:
  label: Motivation
  triggers: career, apply, join, attract
  cues: >-
    apply, career, want to, would like, hope to, appeal, attract, interest, admire, impress, your, scheme,
    programme, rotation, graduate, trainee, qualify, qualification, chartership, reputation, open day,
    careers fair, passion, motivate, salary, profession, enjoy, love, i want, suit, inspire, rewarding,
    fascinate, secondment, right for me, i care, i found i, i realised i, i would learn, learn from,
    matters to me, drew me, sparked, hooked, convinced me, decided
  hints: >-
    training, join, firm, company, role, job, opportunity, values, culture, contribute, chose, pay, like,
    learn, work, you, why, degree, help, always, you are, you have, you offer, website
weakness:
  label: Self-awareness
  triggers: >-
    weakness, weak, area for development, development area, drain, put off, find hard, find hardest,
    find difficult, like least, struggle with, enjoy least, to do list, like to improve, need to improve,
    to work on, frustrate, dislike, bad at, not good at
  cues: >-
    weakness, hard, difficult, struggle, tend to, used to, too, nervous, bad at, not good, avoid, put off,
    improve, working on, trying, drain, boring, dull, tiring, repetitive, impatient, perfectionist, frustrate,
    habit, hate, procrastinate, dread, shy, not enjoy, not like, annoy, confidence, can be, overthink,
    not great, not naturally, since then, these days, still have to, make myself, remind myself, force myself,
    catch myself
  hints: >-
    better, practise, now, learn, myself, slow, feedback, still, sometimes, so i, started, worry, leave,
    forget
self_description:
  label: Strengths
  is_open: true
  triggers: strength, best at, good at, energy, enjoy, describe you
  cues: >-
    strength, good at, enjoy, love, prefer, energy, energise, happiest, proud, satisfy, satisfaction,
    naturally, i am, would say, buzz, kick, the one who, favourite, thrive, i like, i find, i keep, i try
  hints: >-
    best, like, happy, friends, describe, say, feel, calm, patient, organise, reliable, curious, listener,
    myself, suit, skill, usually, always, fun, honest, i, me
business:
  label: Commercial awareness
  triggers: >-
    market, industry, sector, competitor, business, economy, revenue, profit, brand, know about
  cues: >-
    market, industry, sector, competitor, rival, businesses, companies, customer, consumer, price, cost,
    revenue, profit, margin, fee, sales, demand, supply, invest, investor, debt, interest rate, tax, wage,
    regulation, regulator, government, funding, growth, inflation, brand, employer, shortage, cheap, cheaper,
    expensive, ai, carbon, population, economy, nhs, retailer, subscription, advertising, council
  hints: >-
    firm, client, rate, policy, budget, product, staff, spend, buy, sell, money, cash, online, risk, public,
    shop, pay, people, technology, patients, schools, more, less
