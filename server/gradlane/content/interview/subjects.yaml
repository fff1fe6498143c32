# Groups of alternative subjects. When a question names a subject of a group (by its `triggers`), an answer that
# says little of it and more of another subject in that group was written for a different question.
# A subject's `cues` are the further words of an answer on it. Its triggers count as cues too. All match by stem.
# `rival_margins`: the question types that the group applies to, and the lead in distinct cues that the other
# subject needs. `is_required`: an answer with no cue of the named subject fails, whatever else it is about.
sectors:
  rival_margins: {motivational: 3, commercial_awareness: 2, situational: 2, technical: 2}
  subjects:
    health:
      triggers: >-
        nurse, nursing, patient, ward, hospital, nhs, clinical, doctor, medicine, medication, pharmacy,
        pharmacist, midwife, physiotherapy, healthcare, paramedic, dose, prescription, medical,
        intensive care, care home, dentist, radiography, sepsis, infection
      cues: >-
        health, drug, gp, surgery, bed, allergy, blood, symptom, pain, illness, treatment, discharge, tablet,
        diagnosis, relative, clinic, care, injury, breathing
    education:
      triggers: >-
        to teach, in teaching, why teaching, teacher, pupil, school, classroom, class, lesson, education,
        coursework, homework, child, young people, parent, curriculum, student
      cues: >-
        teach, children, tutor, safeguarding, exam, ofsted, detention, head of department, whiteboard,
        misconception, reteach, boy, girl, kids, year nine
    law:
      triggers: >-
        in law, why law, law firm, commercial law, employment law, legal, solicitor, barrister, lawyer, court,
        training contract, paralegal, litigation, negligence, claimant
      cues: >-
        law, client, contract, tribunal, clause, lease, seat, judge, deed, breach, damages, vacation scheme,
        patent, claim, defendant
    finance:
      triggers: >-
        audit, auditor, accountant, accounting, accountancy, finance, financial, tax, bank, banking, pension,
        insurance, insurer, actuarial, actuary, investment, bond, accrual, depreciation, balance sheet
      cues: >-
        client, accounts, aca, acca, ledger, invoice, loan, debt, equity, cash, investor, valuation, asset,
        lend, mortgage, premium, profit, reconcile, shareholder, treasurer
    construction:
      triggers: >-
        engineer, engineering, construction, infrastructure, contractor, subcontractor, concrete, steel, beam,
        bridge, surveyor, architect, scaffold, harness, railway, housebuilder, housing target, soil,
        manufacturing, factory
      cues: >-
        site, foreman, drawing, pour, reinforcement, load, slab, chartership, bending, deflection, structure,
        crane, drainage, flood, machine, design office, build, crack
    computing:
      triggers: >-
        software, code, coding, into programming, developer, bug, database, server, api, sprint, query,
        password, deploy, cyber, security hole, algorithm, outage
      cues: >-
        app, release, patch, feature, logs, roll back, rollback, reproduce, cache, python, pull request,
        memory, hash, ticket, user, encrypt, engineer, sql
    retail:
      triggers: >-
        retail, retailer, shop, store, supermarket, high street, refund, grocery, shopper, hotel, guest,
        restaurant, loyalty
      cues: >-
        customer, basket, shelf, stock, footfall, receipt, exchange, voucher, gift card, credit note,
        checkout, duty manager, menu, discounter, chain, own brand
    logistics:
      triggers: >-
        logistics, supply chain, supplier, warehouse, lorry, procurement, freight, delivery, shipment, depot
      cues: stock, driver, pallet, route, courier, parcel, order, lead time, haulage, van, port
    media:
      triggers: >-
        in marketing, into marketing, why marketing, advertising, campaign, journalist, journalism, newspaper,
        press, social media, publishing, advert
      cues: >-
        brand, audience, click, instagram, tiktok, influencer, editor, headline, reader, no comment, quote,
        post, agency, content, conversion
    government:
      triggers: >-
        government, civil service, council, minister, public sector, public service, parliament,
        local authority
      cues: >-
        policy, consultation, private office, resident, voter, legislation, briefing, taxpayer, department,
        citizen
    energy:
      triggers: energy, electricity, renewable, oil, gas, water sector, power station, utility
      cues: grid, solar, wind, turbine, battery, carbon, heat pump, nuclear, tariff, voltage, river, sewage
    personnel:
      triggers: hr, human resources, recruitment, recruiter, dismiss, grievance, employee
      cues: candidate, payroll, tribunal, vacancy, staff, warning, onboarding, retention, union, hire, workplace
scenarios:
  rival_margins: {situational: 2}
  subjects:
    wrongdoing:
      triggers: >-
        gift, bribe, expenses, overlook, falsify, backdate, signature, cheat, copied, plagiarise, steal,
        theft, without paying, fraud, tick off, sign off, cut corners, not to bother, dishonest, lie,
        offers you, misleading, exaggerate, breaking, against the rules, discrepancy, unethical, inflate
      cues: >-
        decline, refuse, say no, compliance, accuse, honest, independence, integrity, evidence,
        whistleblowing, policy, register, procedure, not agree, not sign, pressure, insist, record, security,
        rule
    confidentiality:
      triggers: >-
        confidential, overhear, secret, leak, personal data, private information, wrong person,
        wrong recipient, password, data breach
      cues: >-
        data protection, disclose, delete, recall, permission, consent, promise, share, identity, breach,
        gdpr, authorised, confirm nothing
    own_error:
      triggers: >-
        mistake, error, wrong figure, out of date, incorrect, typo, you sent, you made, you forgot, the wrong,
        accidentally
      cues: >-
        correct, own up, admit, apologise, was mine, fix, amend, confirm, happen again, relied, acting on,
        recheck, cause, version
    workload:
      triggers: >-
        deadline, urgent, same time, at once, more work, too much work, not finish, can not do both,
        priorities, behind schedule, out of time, in an hour, by noon, overloaded, workload, due, in time,
        by tomorrow
      cues: >-
        prioritise, estimate, extension, wait, matters most, clash, split, delegate, slip, what is left,
        reschedule, realistic, rush, list, which is, scope, stay late, important
    colleague_performance:
      triggers: >-
        often late, always late, keeps missing, their weight, their share, underperform, poor performance,
        not contributing, arriving late, turning up, not doing
      cues: >-
        privately, in private, alone, how things are, how they are, affect, agree, carried on, continue,
        personal, at home, target, check in, example, formal, quiet word
    disagreement:
      triggers: >-
        disagree, conflict, argue, argument, refuse to work, fall out, credit, clash, not getting on, dispute,
        rejects, insist, interrupts, opposes, resists
      cues: >-
        separately, each of them, both sides, compromise, common ground, their view, their reasons, listen,
        privately, mediate, evidence, point of view, bring them together, persuade, concern, agree
    criticism:
      triggers: feedback, criticise, criticism, appraisal, your review, first review
      cues: example, listen, take notes, defensive, improve, thank, check in, change, agree
    complaint:
      triggers: >-
        complain, complaint, angry, shouting, rude, unhappy, refund, furious, abusive, upset, unfair, annoyed,
        aggressive, bad review, dissatisfied
      cues: >-
        apologise, sorry, calm, listen, exchange, goodwill, replacement, quieter, let them, voucher,
        put it right, frustration, what is wrong, explain, offer, acknowledge
    safety:
      triggers: >-
        unsafe, safety, harness, hazard, injury, injured, accident, fire, spill, collapse, on the floor,
        hand washing, helmet, ppe, dangerous, emergency, unwell, dose, medicine, allergy, chest pain,
        deteriorate
      cues: >-
        stop, safe, first aid, call for help, near miss, breathing, hurt, incident, ambulance, evacuate, risk,
        harm, isolate, infection, observations
    welfare:
      triggers: >-
        struggling, crying, tears, exhausted, bruises, withdrawn, worrying, distressed, bullied, bullying,
        anxious, stressed, frightened, gone quiet, self harm, harassed, offensive, racist, sexist, excluded,
        upset, lonely
      cues: >-
        safeguarding, gently, how they are, how things are, listen, support, wellbeing, exact words, leading,
        promise, privately, counselling, permission, buddy, check on, all right, okay, open question
    disruption:
      triggers: >-
        delivery, supplier, delayed, cancel, double booked, overbooked, out of stock, shortage,
        going to be short, breaks down, pulls out, drops out, off sick, short staffed, venue, power cut
      cues: >-
        alternative, backup, stock, depot, rebook, rearrange, nearby, cover, substitute, part of it,
        what else, replacement, contingency, another, spare
    system_fault:
      triggers: >-
        bug, outage, crash, goes down, is down, security hole, vulnerability, not working, fault,
        stops working
      cues: >-
        reproduce, roll back, rollback, patch, logs, fix, test, restart, restore, root cause, users, monitor,
        workaround
    press_enquiry:
      triggers: journalist, the press, the media, viral
      cues: press office, no comment, holding line, statement, quote, take their name, communications
    unclear_task:
      triggers: >-
        never seen, never used, up to speed, unclear, do not understand, never done, vague, no instructions,
        do not know, not know how, unfamiliar, know nothing, ambiguous, unsure, not sure
      cues: >-
        clarify, find out, look up, guess, assumption, documentation, example, draft, questions, research,
        confirm, purpose, check, practise, training
    falling_results:
      triggers: >-
        sales, dropped, falling, declining, below target, budget, overspend, underperforming, fails a test,
        engagement
      cues: >-
        compare, data, cause, conversion, trend, figures, cost, test, measure, spend, forecast, pattern,
        saving, split
business_issues:
  rival_margins: {commercial_awareness: 3}
  subjects:
    technology:
      triggers: ai, artificial intelligence, automation, technology, digital, machine learning
      cues: >-
        automate, software, tool, algorithm, chatbot, model, data, online, app, robot, computer, platform,
        system
    climate:
      triggers: >-
        net zero, climate, sustainability, carbon, esg, green, electric car, electric vehicle, environmental
      cues: >-
        emission, renewable, flood, recycle, waste, solar, battery, retrofit, energy, weather, packaging,
        fossil, diesel, electric, heat pump, engine
    economy:
      triggers: >-
        interest rate, inflation, recession, economy, cost of living, downturn, insolvency, exchange rate
      cues: >-
        rate, borrow, debt, loan, mortgage, spend, price, wage, afford, cut back, bills, budget, refinance,
        cheaper, restructuring, rent, cost
    remote_work:
      triggers: hybrid working, remote working, working from home, flexible working, four day week
      cues: office, remote, hybrid, commute, home, desk, flexibility
    labour:
      triggers: >-
        minimum wage, living wage, employment rights, skills shortage, national insurance, strike,
        immigration, diversity
      cues: wage, pay, staff, hire, worker, employer, recruit, hours, union, visa, job, employee, talent
    trade:
      triggers: brexit, tariff, trade war, sanctions
      cues: export, import, customs, border, eu, europe, overseas, supply chain, paperwork, trade
    social_media:
      triggers: social media, influencer
      cues: tiktok, instagram, video, creator, follower, post, platform, online, viral
    pricing:
      triggers: pricing, loyalty, subscription, discount
      cues: price, margin, charge, member, card, points, cheap, fee
personal_themes:
  rival_margins: {strengths: 3}
  subjects:
    pressure:
      triggers: >-
        pressure, stress, stressful, cope, setback, look after yourself, switch off, unwind, hard shift,
        resilient
      cues: >-
        calm, panic, breathe, list, sleep, walk, run, exercise, talk, break, deadline, exam, busy,
        overwhelmed, priority, rush, focus, slow down, worry, quiet, emergency, upset, recover
    teamwork:
      triggers: team, in a group, with others, teammate, lead, follow, alone, to work with
      cues: group, people, colleague, everyone, others, meeting, together, we, the one who, captain, committee
    organisation:
      triggers: yourself organised, stay organised, manage your time, prioritise, keep track
      cues: plan, list, calendar, diary, deadline, schedule, reminder, week, priority, notebook, spreadsheet
    learning:
      triggers: learn, learning, new skill
      cues: practise, read, notes, try, tutorial, explain, course, teach, understand, study, video
    criticism:
      triggers: criticism, feedback, criticised, being told
      cues: said, told, comment, defensive, advice, listen, sting, manager, tutor, supervisor, say
    leisure:
      triggers: spare time, free time, hobby, for fun, outside work, weekend
      cues: >-
        play, club, run, climb, cook, bake, read, music, band, volunteer, football, paint, game, walk, swim,
        evening, saturday, sunday, garden, build, repair, sing
self_assessment:
  rival_margins: {strengths: 3}
  subjects:
    strength:
      triggers: >-
        strength, best at, good at, energy, energise, enjoy, love, naturally, happiest, satisfying,
        satisfaction, track of time, stand out, sets you apart, proud, rely on you, passionate, find easy
      cues: i like, buzz, kick, favourite, thrive, the one who, hooked, fun, i notice, people come, happy
    weakness:
      triggers: >-
        weakness, drain, put off, find hard, find hardest, find difficult, like least, enjoy least,
        for development, like to improve, to work on, better at, bad at, not good at, frustrate, to do list,
        dislike
      cues: >-
        tend to, used to, struggle, avoid, nervous, too much, too long, too many, impatient, procrastinate,
        dread, working on, make myself, force myself, catch myself, still have to, it hard, boring, tiring,
        overthink, since then, so i now, so now, feedback
motives:
  rival_margins: {motivational: 4}
  is_required: true
  subjects:
    employer:
      triggers: >-
        for us, join us, why us, with us, to us, chosen us, our firm, our company, our organisation, our bank,
        our agency, our hospital, our values, our teams, our competitors, this firm, this company,
        this school, this trust, this organisation, work here, why here
      cues: >-
        you, your, yours, here, their, firm, company, i read, i visited, i met, the school, the trust,
        the bank, open day, careers fair, website, scheme, programme, reputation, graduate, trainee
    future:
      triggers: five years, ten years, see yourself, ambition, long term, career goals, like to have achieved
      cues: >-
        want, would like, hope, aim, plan, goal, qualify, chartered, by then, eventually, in time, i will,
        i would, become, specialise, year, running, leading, managing, senior, responsible, my own
