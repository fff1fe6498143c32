# The scenes of situational questions, and the words of a plan for each.
wrongdoing:
  triggers: >-
    expenses, overlook, falsify, backdate, signature, cheat, copied, plagiarise, steal, theft, without paying,
    fraud, tick off, ticking off, cut corners, not to bother, dishonest, lie, misleading, exaggerate,
    against the rules, discrepancy, unethical, inflate, fiddling, illegal, pressures you, presses you,
    leave out, asks you to leave, soften, optimistic, cannot support, breached, asks you to approve,
    more force, cannot verify, taking money, drunk, till is, short at closing, money missing, not reported a,
    asks you to sign
  cues: >-
    decline, refuse, say no, compliance, accuse, honest, independence, integrity, evidence, whistleblowing,
    policy, procedure, not agree, not sign, not change, not do it, pressure, insist, ethics, my name,
    professional, in writing, keep a note, innocent, explanation, what i saw, confront, report it, receipt,
    regulator, misconduct, security, true, accurate, conclusions, legal, stand by, count it, true figure,
    not comfortable, uncomfortable, dishonest, cover for, ignore it, turn a blind eye, misunderstanding,
    code of conduct, hr, finance, audit trail, sign off
  hints: >-
    record, rule, senior, manager, escalate, facts, raise, privately, wrong, claim, serious, partner, why,
    trust, rules, assume, mistake, document
gifts:
  related_ids: wrongdoing
  triggers: gift, bribe, offers you, hospitality, donor, free tickets
  cues: >-
    decline, politely, register, declare, independence, conflict of interest, impartial, policy, accept,
    compliance, influence, appear, bias, return it, bidders, sway, log it, can not accept, not accept,
    turn it down, tender, fair, transparent, perception, integrity
  hints: thank, manager, record, look, refuse, value, rule
confidentiality:
  triggers: >-
    confidential, overhear, secret, leak, personal data, private information, wrong person, wrong recipient,
    password, data breach, meant for someone, friend asks, in confidence, phishing
  cues: >-
    data protection, disclose, delete, recall, permission, consent, promise, share, identity, breach, gdpr,
    authorised, confirm nothing, not discuss, can not talk, not repeat, stop reading, sender, forward,
    compliance, insider, privacy, change the subject, verify, reset, close it, who sent, contents,
    not go into, not say, not tell, not read, act for, share price, information officer, time limit,
    sensitive, secure, discreet, to myself, gossip, not allowed, client details
  hints: report, trust, private, information, tell, anyone, security, record, mention
own_error:
  triggers: >-
    mistake, error, wrong figure, out of date, incorrect, typo, you sent, you made, you forgot, the wrong,
    accidentally, break the build, not balance
  cues: >-
    correct, own up, admit, apologise, was mine, amend, happen again, happening again, relied, acting on,
    recheck, version, hide, responsibility, double check, revert, resend, impact, the conclusion, affected,
    how it happened, discreet, embarrass, fix, right number, right figure, quietly, discreetly,
    hear it from me, before the meeting, trivial, minor, point it out, updated, sorry, ownership, learn from,
    what went wrong, put it right, cover it up, incident, candour, harm
  hints: confirm, cause, straight away, immediately, check, manager, number, figure, tell, honest, sure
overload:
  triggers: >-
    deadline, urgent, same time, at once, more work, too much work, not finish, can not do both, priorities,
    prioritise, behind schedule, out of time, in an hour, by noon, overloaded, workload, due, in time,
    by tomorrow, running late, staying late, two managers, two senior, can not meet, different things
  cues: >-
    estimate, extension, can wait, could wait, matters most, clash, delegate, slip, what is left, reschedule,
    realistic, rush, a list, how long, stay late, most important, first draft, new date, both, trade off,
    capacity, rank, essential, part of it, later date, by when, critical, early as, overtime, quick,
    which comes, partial, warning, what is done, what remains, the core, come off, where the hours,
    my workload, overcommit, say no, finished by, ready by, time for, next week, which one, them both,
    more important, less important
  hints: >-
    list, split, scope, important, first, early, manager, time, task, help, hour, deliver, finish, send,
    which, need, move, options, as soon as, friday, monday, tomorrow, quality
scope_change:
  related_ids: overload
  triggers: >-
    extra work, scope, requirements, asks for a change, keeps changing, not part of, adds to, change a week,
    roadmap, promised a
  cues: >-
    estimate, in writing, fee, cost, contract, agreement, impact, change request, trade off, sign off,
    re plan, replan, timeline, next phase, quote, priority, option, reuse, deadline, new version,
    new requirements, what has changed, what changed, essential, survives, sponsor, be ready, by email,
    feasible, achievable, extension, rework, the changes, budget, original, out of scope, resources
  hints: promise, agree, hours, manager, why, need, drop, date, change, extra
colleague_performance:
  related_ids: welfare
  triggers: >-
    often late, always late, keeps missing, their weight, their share, underperform, poor performance,
    not contributing, arriving late, turning up, not doing, slipping, holding up, lazy, making errors
  cues: >-
    privately, in private, how things are, how they are, affect, carried on, continued, at home, check in,
    example, formal, quiet word, one to one, expectation, them workload, getting in the way, going on,
    improve, warning, pattern, support, training, behind them back
  hints: alone, agree, target, talk, help, manager, reason, offer, review, week, ask them
team_conflict:
  triggers: >-
    refuse to work, fall out, not getting on, two people, two members, two colleagues, two stakeholders,
    two pupils, argue, argument, fighting, clash, conflict, stalled
  cues: >-
    separately, each of them, both sides, each side, compromise, common ground, mediate, them together, both,
    take sides, neutral, criteria, vote, shared goal, separate
  hints: listen, agree, privately, calm, decide, view, facts, manager, why, hear
disagreement:
  triggers: >-
    disagree, dispute, rejects, insist, oppose, resists, think is wrong, think are wrong, are wrong,
    contradict, dismisses, favours, pointless, reluctant, wants to skip, sceptical, does not support
  cues: >-
    them view, them reasons, them reasoning, evidence, point of view, persuade, my concern, them concern,
    alternative, compromise, something i do not, missing something, my reasons, my reasoning, them decision,
    them call, respect, go along, accept, objection, explain why, understand why, ask why, be wrong,
    assumption, recheck, my facts, my case, final, behind it, know things, doubts, them way, do instead,
    go higher, stuck to, say so, say why, overrule, back down, open to, discuss, brief, perspective,
    rationale, examples, what they want
  hints: >-
    listen, privately, agree, data, show, suggest, risk, option, decision, worry, check, senior, still,
    concern
credit:
  related_ids: disagreement
  triggers: credit, as their own, your idea
  cues: >-
    credit, scene, acknowledge, mention me, contribution, deliberate, my work, my part, author, came across,
    oversight, recognition, my name, visible, copy
  hints: privately, meeting, afterwards, manager, again, slip, felt, calm
exclusion:
  related_ids: welfare
  triggers: >-
    talked over, interrupts, offensive, racist, sexist, joke, excluded, harassed, bullied, bullying, remark,
    discriminate, inappropriate
  cues: >-
    laugh, not on, not acceptable, unacceptable, not okay, challenge, call it out, check on, the person, hear,
    speak, chair, invite, hr, silence, target, what they would like, what they want, respect, them point,
    them view, language, bystander, formal, finish
  hints: privately, report, pattern, record, calmly, policy, meeting, manager, support, write down, continued
criticism:
  triggers: feedback, criticise, criticism, appraisal, your review, first review, critical than
  cues: >-
    example, take notes, defensive, improve, specific, reflect, action plan, progress, digest, sting, goals,
    work on, take it personally, argue, instances, sleep on it, meet again, surprise, development, learn,
    expectations, areas, comments, on board, constructive, do better, disappointed
  hints: listen, thank, check in, change, agree, ask, month, plan, follow up
upset_person:
  triggers: >-
    complain, complaint, angry, angrily, shouting, rude, unhappy, refund, furious, abusive, unfair, annoyed,
    aggressive, bad review, dissatisfied, blames you, demands
  cues: >-
    apologise, sorry, calm, exchange, goodwill, replacement, quieter, let them, voucher, put it right,
    frustration, what is wrong, acknowledge, interrupt, heard, defensive, argue, what i can do, empathise,
    vent, how they feel, them concern, resolve, credit note, call back, take it personally, hear them out,
    them out, fault, repeat, threatening, supervisor, take ownership, solution, polite, inconvenience,
    raise my voice, them finish, point of view, seriously, them feel
  hints: listen, explain, offer, manager, policy, check, thank, follow up, understand, sort
non_compliance:
  related_ids: disagreement
  triggers: refuses, refusing, disrupts, misbehave, will not cooperate, declines, keeps talking, ignores you
  cues: >-
    find out why, ask why, them right, right to, force, capacity, consequence, calmly, choice, try again,
    come back, side effect, pain, warn, behaviour policy, sanction, consent, reassure, frightened, encourage,
    them decision, stopping them, what is stopping, fear, soreness, analgesia, benefits, risks of, refusal,
    respect, still no, still refused, persuade, worried about, them concern, not make them, de escalate,
    quietly, move them, warning, them seat, pause, intrusive, detention, expectations, rules, carried on
  hints: explain, listen, record, document, reason, risk, offer, why, safe, inform, later, return
danger:
  triggers: >-
    unsafe, safety, harness, hazard, injury, injured, accident, fire, spill, collapse, on the floor,
    hand washing, helmet, ppe, dangerous, emergency, unwell, dose, medicine, allergy, chest pain, deteriorate,
    isolated, reinforcement, temperature, arrives warm, not match
  cues: >-
    safe, first aid, call for help, near miss, breathing, hurt, incident, ambulance, evacuate, at risk, harm,
    isolate, infection, observations, there and then, alarm, hold the, shut down, quarantine, inspect,
    toolbox, permit, danger, airway, not move, recheck, reject, not accept
  hints: >-
    risk, report, record, immediately, check, supervisor, senior, in charge, procedure, straight away, stop
welfare:
  triggers: >-
    struggling, crying, tears, exhausted, bruises, withdrawn, worrying, worry for, distressed, anxious,
    stressed, frightened, gone quiet, self harm, harming themselves, upset, lonely, bullied, bullying,
    confused, vulnerable
  cues: >-
    safeguarding, gently, how they are, how things are, support, wellbeing, exact words, leading, promise,
    counselling, permission, buddy, check on, all right, okay, open question, keep an eye, assistance,
    mental health, somewhere quiet, quiet moment, kindly, reassure, pry, catch up, encourage them, safe, scam
  hints: >-
    listen, privately, ask, help, write down, same day, calm, offer, notice, talk, hr, coffee, telling me
supply_failure:
  triggers: >-
    delivery, supplier, cancel, double booked, overbooked, out of stock, shortage, going to be short,
    pulls out, drops out, venue, caterer, lorry, parcel, gone missing, not turn up, not arrived, stuck, order,
    let you down, is delayed, been delayed
  cues: >-
    alternative, backup, stock, depot, rebook, rearrange, nearby, substitute, part of it, what else,
    replacement, contingency, spare, plan b, tracking, courier, driver, how late, arrive, second supplier,
    other supplier, reorder, reschedule, production, local, compensation, contract, how long, partial,
    shipment, air freight, freight, run out, sources, expedite, lead time, inventory, in hand, quotes,
    deliver, new date, eta, firm date, collect, borrow, hire, vendor
  hints: >-
    ring, call, phone, customer, client, guest, schedule, cost, option, update, meanwhile, cover, urgent,
    another, warn
staff_shortage:
  related_ids: overload
  triggers: off sick, in sick, short staffed, understaffed, staff shortage
  cues: >-
    cover, agency, bank staff, rota, redeploy, reallocate, essential, breaks, overtime, extra shift,
    part timers, days off, staffing, priority, prioritise, can wait, move people
  hints: ring, call, team, safe, manager, thank, list, busy, till, task, myself, close
system_fault:
  triggers: >-
    bug, outage, crash, goes down, is down, security hole, vulnerability, fault, stops working, error rates,
    load fails, release, break the build, breaks down, power cut, is not working
  cues: >-
    reproduce, roll back, rollback, revert, patch, logs, restart, restore, root cause, users, monitor,
    workaround, severity, ticket, deploy, exploit, post mortem, hotfix, feature flag, on call, rerun, fix,
    test
  hints: impact, cause, lead, status, update, alert, affected, check, team
presenting:
  triggers: present, presentation, slides, speech, pitch
  cues: >-
    slides, audience, three points, key points, main points, message, rehearse, aloud, flip chart, whiteboard,
    handout, deck, carry on, recommendation, run through, opening
  hints: question, chart, practise, decision, figures, calm, minutes, talk, notes
press_enquiry:
  triggers: journalist, the press, the media, viral, influencer, reporter
  cues: >-
    press office, no comment, not comment, holding line, holding statement, statement, quote, them name,
    communications, comms, off the record, them deadline, post, pause, reputation, brand, spokesperson
  hints: facts, details, politely, manager, respond, public, approve
unclear_task:
  triggers: >-
    never seen, never used, up to speed, unclear, do not understand, never done, vague, no instructions,
    do not know, not know how, unfamiliar, know nothing, ambiguous, unsure, not sure, unreliable
  cues: >-
    clarify, find out, look up, guess, assumption, documentation, draft, questions, research, purpose,
    practise, training, bluff, get back, come back, previous, tutorial, shadow, guide, read, expert,
    someone who, what it is for, caveat, range, best understanding, admit, right answer, right figure,
    correct answer, wrong answer, make something up, make it up, not know, ring back, call back, follow up,
    understood, whoever, refer, look into, instructions, brief, start on, best guess, login, sandbox, manual
  hints: example, confirm, check, ask, colleague, notes, learn, list, honest, test, answer
no_reply:
  triggers: not replying, stops replying, not responding, no response, keeps delaying, ignoring, unresponsive
  cues: >-
    phone, walk over, in person, chase, email, reminder, held up, date i need, escalate, someone else,
    another contact, meanwhile, request, busy, follow up
  hints: explain, deadline, manager, need, message, date, why, easy, ring, call
new_team:
  triggers: >-
    join a team, new team, first month, build relationships, remotely, more experienced, placed in,
    asked to lead
  cues: >-
    each person, each of them, one to one, introduce, get to know, camera, coffee, trust, respect,
    them experience, expert, expertise, channel, credibility, earn, open mind, social, video call, learn from
  hints: meet, ask, listen, learn, help, honest, early, clear, deliver, join
spare_capacity:
  triggers: work early, nothing to do, quiet day, free time, spare time
  cues: >-
    anyone needs, needs help, a hand, take off, backlog, training, tidy, shadow, get ahead, double check,
    volunteer, free, interrupt, capacity, reread, missed something, stretched, modules, proofread, lend,
    pitch in, anything i can, what i can do, my own work, next task
  hints: help, ask, learn, manager, check, read, task, colleague, offer, useful, sit, improve
better_method:
  triggers: quicker way, better way, inefficient, an idea, same way for, improve a process, outdated
  cues: >-
    why it is done, trial, pilot, try my, alongside, hours saved, time saved, saving, propose, demonstrate,
    my method, old way, old one, instructions, small scale, benefit
  hints: test, compare, show, manager, reason, try, team, results, suggest, suggestion
budget_cut:
  triggers: budget, overspend, price rise, cheaper, funding, over budget, discount
  cues: >-
    cost, spend, saving, must have, nice to have, essential, rank, benefit, committed, supplier, negotiate,
    value, price, sponsor, cut, margin, return, quote, money
  hints: option, priority, drop, compare, list, manager, impact, scope
unexpected_results:
  triggers: >-
    falling, falls, declining, below target, underperforming, fails a test, engagement, doubles,
    too good to be true, result, reproduce, performs worse, specification, sales have, sales are, sales drop,
    sales fall, have dropped
  cues: >-
    data, cause, conversion, trend, measure, forecast, pattern, break down, segment, what changed,
    what has changed, last year, rerun, repeat, sample, calibration, raw, controls, hypothesis, competitor,
    footfall, misconception, reteach, method, investigate, analyse, leakage, settings, reagents, protocol,
    conditions, difference, replicate, variables, error, bias, root cause, dig into, numbers, breakdown,
    which products, seasonal
  hints: test, check, cost, split, why, review, change, look at, one, week, compare, figures
