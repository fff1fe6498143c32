# What a question is about (`triggers`) and what an answer on that subject tends to say (`cues`).
# Both are matched by stem. A cue counts for less the more topics list it. The first topic that a
# competency question triggers gives its label. `is_open`: almost any story can fit the topic.
# `needs_people`: a story with nobody else in it cannot fit.
integrity:
  label: Integrity
  triggers: integrity, ethical, ethic, unethical, right thing, what was right, dishonest, honesty, moral, principle, confidential, in confidence, speak up, stand up, raise a concern, challenge behaviour, break a rule, rule, gift, expenses, courage, fairness, unfair, sensitive
  cues: honest, dishonest, honestly, wrong, unfair, fair, refuse, decline, report, rule, policy, false, lie, cheat, copy, plagiarism, steal, stolen, truth, admit, own up, uncomfortable, comfortable, confidential, private, privately, concern, raise, speak up, backdate, fake, mislead, legal, illegal, safe, unsafe, risk, escalate, disclose, compliance, permission, consent, bribe, independence, challenge, in charge, overcharge, cover up, object, should not, complaint, discriminate, bully, manager, supervisor, insist, conscience
conflict:
  label: Handling conflict
  needs_people: true
  triggers: conflict, disagree, disagreement, argument, dispute, difficult person, difficult colleague, someone difficult, difficult conversation, find difficult, difficult team member, tension, tense, confrontation, clash, get on with, get along, fall out, eye to eye, credit, difference of opinion, mediate
  cues: disagree, disagreement, argue, argument, conflict, tension, clash, compromise, agree, side, view, opinion, listen, privately, private, upset, angry, annoy, frustrate, calm, apologise, rude, shout, fall out, row, mediate, separately, common ground, accuse, blame, refuse, insist, worry, concern, conversation, talk, speak, behaviour, defensive, vote, wanted, awkward, resent, interrupt, coffee, aside, complain, hurt
customers:
  label: Customer focus
  needs_people: true
  triggers: customer, client, complaint, service, member of the public, guest, service user
  cues: customer, client, guest, complain, complaint, refund, order, apologise, shop, store, till, table, serve, service, replacement, exchange, booking, patient, resident, passenger, caller, tenant, visitor, lady, man, woman, gentleman, review, tip, angry, upset, voucher, reception, parent, branch, couple, shopper, relative, family, delivery
feedback:
  label: Using feedback
  needs_people: true
  triggers: feedback, criticism, criticise, critical, critique, appraisal, rejects
  cues: feedback, criticism, criticise, comment, told me, tell me, said my, said i, said that, review, reviewer, mark, tutor, supervisor, mentor, manager, pointed out, advice, defensive, sting, hurt, painful, draft, observe, suggest, example, improve, rewrite, redo, crit, user
mistakes:
  label: Learning from mistakes
  triggers: mistake, error, fail, failure, went wrong, go wrong, got wrong, get wrong, went badly, regret, let someone down, messed up, miss a target, wrong
  cues: mistake, error, wrong, fail, failure, forget, miss, fault, apologise, admit, own up, correct, fix, accidentally, overlook, should have, assume, lose, reject, resit, underestimate, typo, realise, notice, did not, sorry, incorrect, late, redo, mix up, spot, flop, nobody, only, check
leadership:
  label: Leadership
  needs_people: true
  triggers: lead, leader, leadership, delegate, in charge, take charge, motivate someone, motivate people, motivate a team, motivate others, inspire, manage a team, manage people, underperform, motivate
  cues: lead, leader, captain, president, chair, delegate, assign, allocate, split, divide, team, group, volunteer, committee, member, motivate, encourage, morale, role, meeting, rota, supervise, in charge, brief, check in, everyone, each person, recruit, crew, squad, organise, coordinate, staff, praise
teamwork:
  label: Teamwork
  needs_people: true
  triggers: team, teamwork, teammate, collaborate, collaboration, group, with others, other people, other professionals, together, colleague, their share, their weight
  cues: team, teammate, group, we, us, together, colleague, member, share, split, divide, meeting, everyone, each other, partner, role, committee, crew, cover, help, support, staff, pair, handover, them, workload
influence:
  label: Influencing
  needs_people: true
  triggers: persuade, convince, influence, negotiate, negotiation, change their mind, mind, win over, win support, buy in, sell, pitch, say no, push back, no for an answer, stakeholder
  cues: persuade, convince, agree, negotiate, propose, proposal, pitch, offer, case, evidence, show, sceptical, reluctant, keen, object, objection, refuse, turn down, trial, pilot, deal, price, discount, compromise, approve, accept, concern, worry, benefit, in return, suggest, present, vote, sponsor, budget, wanted, explain, resist
communication:
  label: Communication
  needs_people: true
  triggers: explain, communicate, communication, presentation, present, audience, bad news, misunderstanding, non expert, non specialist, non technical, public speaking, speak in front, message, plain words, listen
  cues: explain, present, presentation, audience, slide, talk, speak, jargon, plain, simple, simplify, analogy, diagram, draw, picture, chart, example, understand, question, listen, word, language, summary, summarise, describe, show, tell, rehearse, confuse, message, translate, compare, leaflet, write, follow, nervous, story, news
support:
  label: Supporting others
  needs_people: true
  triggers: distress, upset, vulnerable, compassion, empathy, support someone, help someone, care for, mentor, coach, teach someone, trust, rapport, relationship, include, inclusion, inclusive, diversity, diverse, background, culture, struggle, bully, withdrawn, advocate, dignity, relative
  cues: listen, sit, cry, upset, worry, scare, frighten, anxious, reassure, comfort, calm, trust, help, support, patient, pupil, child, student, boy, girl, lady, man, woman, family, ask, talk, chat, show, teach, confidence, practise, include, invite, welcome, language, culture, alone, quiet, feel, session, mentor, tutor, privately, permission, she, he, them
planning:
  label: Planning
  triggers: deadline, prioritise, priority, priorities, plan, organise, juggle, balance, time management, manage your time, several tasks, multiple tasks, competing, workload, too much, urgent, same time, at once, budget, resources, schedule, on time
  cues: deadline, due, priority, prioritise, plan, planner, schedule, list, timetable, calendar, diary, urgent, first, order, on time, late, early, extension, budget, cost, book, spreadsheet, task, swap, shift, exam, essay, organise, rank, wait, track, milestone, delay, date, drop, finish, hours, ahead, juggle
detail:
  label: Attention to detail
  triggers: detail, accuracy, accurate, spot, error, check, thorough, quality, notice, safety, risk, hazard
  cues: check, notice, spot, error, mistake, wrong, match, mismatch, figure, number, record, compare, proofread, correct, discrepancy, reconcile, duplicate, missing, label, checklist, trace, verify, typo, total, accurate, line, safe, risk, hazard, report, inspect, stop, dose, formula, find
adaptability:
  label: Adaptability
  is_open: true
  triggers: adapt, flexible, change, unexpected, last minute, short notice, on your feet, unfamiliar, unclear, ambiguity, ambiguous, uncertainty, comfort zone
  cues: change, adapt, switch, instead, new, cancel, suddenly, move, adjust, different, replan, rearrange, unexpected, swap, alternative, clarify
improvement:
  label: Improving things
  triggers: improve, improvement, efficient, efficiency, inefficiency, process, automate, streamline, waste, quicker
  cues: process, system, automate, quicker, faster, slow, manual, by hand, template, spreadsheet, save, waste, reduce, cut, script, checklist, label, step, trial, queue, minute, hour, improve
analysis:
  label: Analysis
  triggers: data, analyse, analysis, analytical, research, evidence, information, numbers
  cues: data, analyse, survey, spreadsheet, chart, figure, pattern, compare, sample, model, record, trend, evidence, source, interview, result, regression, excel, research, response, dissertation, read, calculate, percent, count, tally, dashboard, clean, found that, study, paper, theme
learning:
  label: Learning
  triggers: learn, taught yourself, new skill, pick up, up to speed, new technology, ask for help, get to grips, understand
  cues: learn, tutorial, course, practise, read, video, documentation, notes, shadow, ask, question, study, teach, lesson, never used, beginner, revise, flashcard, research, understand, stuck, help, never, new, manual, online, watch, rule out, explain
resilience:
  label: Resilience
  is_open: true
  triggers: pressure, setback, resilience, resilient, give up, persevere, persistent, obstacle, overcome, stress, stressful, rejection, keep going, determination, bounce back
  cues: pressure, stress, setback, reject, fail, injury, calm, breathe, again, persist, keep going, panic, overwhelm, recover, cope, break, exercise, sleep
creativity:
  label: Creativity
  triggers: creative, creativity, idea, innovative, innovation, original
  cues: idea, design, invent, create, suggest, poster, game, theme, prototype, video, sketch, turn it into, came up with, thought, instead, different, new, made, competition, story, clue, fun, twist, unusual, bored
decisions:
  label: Decision making
  is_open: true
  triggers: decision, decide, judgement, choice, weigh
  cues: decide, decision, choose, option, weigh, risk, either, pick, alternative
problem_solving:
  label: Problem solving
  is_open: true
  triggers: problem, solve, solution, root cause, bug, fix, challenge, troubleshoot, fault
  cues: problem, cause, trace, test, fix, solve, solution, debug, crash, bug, fault, investigate, reproduce, diagnose
initiative:
  label: Initiative
  is_open: true
  triggers: initiative, without being asked, beyond, extra mile, out of your way, ownership, responsibility, proactive
  cues: volunteer, offer, nobody, notice, set up, start, own time, suggest, propose
achievement:
  label: Achievement
  is_open: true
  triggers: achievement, proud, proudest, goal, target, accomplishment, commitment
  cues: goal, target, train, training, marathon, race, win, award, prize, practise, achieve, personal best, proud, grade, save, fitness, run

# The subjects of the question types that are not about one experience.
motivation:
  label: Motivation
  triggers: career, apply, join, attract
  cues: apply, career, want to, would like, hope, appeal, attract, interest, admire, impress, your, scheme, programme, rotation, graduate, trainee, training, qualification, chartership, join, firm, company, role, job, opportunity, reputation, values, open day, careers fair, culture, contribute, chose, passion, motivate, salary, pay, profession, enjoy, love, like
weakness:
  label: Self-awareness
  triggers: weakness, weak, area for development, development area, drain, put off, find difficult, find hard, struggle with, least, to do list, like to improve, need to improve, frustrate, dislike
  cues: weakness, hard, difficult, struggle, tend to, used to, too, nervous, bad at, not good, avoid, put off, improve, better, practise, working on, trying, now, drain, boring, dull, tire, repetitive, impatient, perfectionist, frustrate, habit, learn, myself, slow, hate, feedback
self_description:
  label: Strengths
  triggers: strength, best at, good at, energy, enjoy, describe you
  cues: strength, good at, best, enjoy, love, like, prefer, energy, energise, happy, happiest, proud, satisfy, satisfaction, naturally, i am, friends, describe, say, feel, buzz, kick, calm, patient, organise, reliable, curious, listener, the one who, myself, favourite, thrive, suit, skill, usually, always, fun, i find, i keep, i get, i try, honest
business:
  label: Commercial awareness
  triggers: market, industry, sector, competitor, business, economy, revenue, profit, brand
  cues: market, industry, sector, competitor, rival, business, company, firm, customer, client, consumer, price, cost, revenue, profit, margin, fee, sale, demand, supply, invest, investor, debt, rate, tax, wage, regulation, regulator, government, policy, funding, budget, growth, inflation, brand, product, staff, employer, shortage, cheap, expensive, spend, buy, sell, money, cash, online, ai, risk, carbon, population, public, economy, shop, pay

# Fields of knowledge, which expose an answer to a technical question from another field.
software:
  label: Technology
  triggers: software, code, database, api, algorithm, server, thread, bug, programming, web, network, security, encryption, cloud, sql, git, deployment, unit test, recursion, laptop, password, phishing
  cues: code, database, server, request, memory, function, test, api, query, table, row, index, key, array, hash, thread, process, log, deploy, user, network, cache, file, program, app, browser, password, attacker, encrypt, commit, branch, class, object, data, system, version, release
statistics:
  label: Data
  triggers: data, statistic, regression, correlation, p value, model, sample, overfitting, median, survey, forecast, dashboard, hypothesis
  cues: data, sample, mean, median, average, variable, model, outlier, bias, test, significant, random, chance, predict, training, row, column, value, distribution, effect, missing, duplicate, chart, error, pattern, cause, experiment, control, group
finance:
  label: Finance
  triggers: cash, profit, valuation, value a company, balance sheet, depreciation, audit, accrual, tax, bond, equity, debt, revenue, financial, materiality, ebitda, capital, insurance, pension, yield
  cues: cash, profit, cost, asset, liability, revenue, debt, equity, discount, capital, value, invoice, balance, account, tax, share, interest, price, growth, expense, statement, pay, investor, rate, sale, income, earnings, risk
clinical:
  label: Clinical knowledge
  triggers: patient, infection, sepsis, clinical, medicine, medication, dose, drug, prescription, wound, symptom, consent, ward, diagnosis, blood
  cues: patient, dose, drug, infection, blood, pressure, temperature, breathing, doctor, nurse, chart, observation, symptom, escalate, hand, glove, hygiene, allergy, pain, ward, assess, consent, airway, treatment, medicine, pharmacy, tablet, record, history, family
engineering:
  label: Engineering
  triggers: concrete, steel, beam, bridge, load, strain, fatigue, circuit, voltage, foundation, material, bending, structure, heat, pump, reactor, wing, site, subcontractor, contractor, drawing, harness
  cues: load, force, stress, steel, concrete, beam, crack, tension, compression, material, temperature, heat, current, voltage, design, soil, ground, strength, flow, pressure, weight, site, drawing, safety, stop, engineer, foreman, inspect, measure, energy
law:
  label: Legal knowledge
  triggers: contract, law, legal, court, negligence, tort, warranty, liability, privilege, defamation
  cues: contract, party, court, law, legal, liability, claim, breach, damages, duty, offer, acceptance, promise, buyer, seller, clause, client, evidence, judge, right, loss, agreement
teaching:
  label: Teaching
  triggers: pupil, lesson, class, classroom, child, parent, school, assessment, marking, safeguarding
  cues: pupil, child, class, lesson, teach, teacher, parent, school, question, answer, mark, whiteboard, behaviour, safeguarding, learn, student, task, misconception, department, quiz, detention
marketing:
  label: Marketing
  triggers: campaign, marketing, advert, social media, seo, post, audience, press, headline
  cues: campaign, audience, click, conversion, open rate, channel, brand, advert, post, content, sale, engagement, reach, search, email, customer, comment, message, budget, traffic, test, target
