# Areas of knowledge that technical questions ask about.
databases:
  related_ids: computing, data_work
  triggers: >-
    database, sql, index, join, query, relational, normalise, normalisation, transaction, primary key,
    foreign key, nosql, document store, data pipeline, etl, batch and stream, warehouse
  cues: >-
    table, row, column, schema, postgres, lookup, scan, idempotent, duplicate, record, key, insert, b tree,
    null, migration
  hints: data, write, read, store, match, update, load, sorted
web_systems:
  related_ids: computing, software_delivery
  triggers: >-
    api, http, https, browser, web page, website, dns, network, cache, caching, server, rest, microservice,
    load balancer, tcp, cloud, container, virtual machine, latency
  cues: >-
    request, response, endpoint, json, ip address, url, html, css, javascript, certificate, render, router,
    wifi, packet, stale, cdn, domain, operating system, kernel, docker, message, ping, image, encrypt,
    waterfall, developer tools, back end, download, script, megabyte, compress, lazy load, bundle, lighthouse,
    front end, bandwidth, timeout
  hints: app, user, data, page, send, load, connect, system, program, slow, fast, client
programming:
  related_ids: computing, software_delivery
  triggers: >-
    algorithm, recursion, stack, queue, array, linked list, hash table, hash map, big o, complexity, thread,
    concurrency, inheritance, object oriented, polymorphism, compiler, python, java, javascript,
    data structure, pointer, garbage collection, programming
  cues: >-
    function, memory, base case, loop, variable, class, object, method, first in, last in, first out, node,
    tree, lock, race, cpu, call itself, calls itself, element, runtime, address space, push, pop, code
  hints: program, input, order, list, process, call, type, sort, value
software_delivery:
  related_ids: computing, programming
  triggers: >-
    version control, git, unit test, bug, debug, deployment, code review, agile, scrum,
    continuous integration, technical debt, refactor, software, code, tests to automate, software testing,
    test a page, test a sign, test a feature, test an app, automated test
  cues: >-
    commit, branch, merge, revert, roll back, logs, reproduce, release, regression, mock, edge case, staging,
    production, pipeline, sprint, coverage, developer, history, test, invalid, testing
  hints: change, build, fail, user, team, fix, input, automate, version
security:
  related_ids: computing, web_systems
  triggers: >-
    security, encryption, encrypt, hash, hashing, password, phishing, firewall, malware, authentication,
    injection, ransomware, https, security vulnerability, vulnerabilities to
  cues: >-
    attacker, salt, key, decrypt, one way, credentials, exploit, patch, two factor, multi factor, breach,
    certificate, link, scam, stolen, login, malicious, intercept, reverse, fake
  hints: email, user, data, access, training, risk, secure
statistics:
  related_ids: data_work, machine_learning, science
  triggers: >-
    statistic, statistical, regression, correlation, causation, p value, sample, sampling, median, the mean,
    hypothesis, confidence interval, standard deviation, variance of, a b test, bias, survey, causal, outlier,
    significance, probability, focus group, qualitative
  cues: >-
    average, random, chance, significant, distribution, skew, population, variable, control group,
    comparison group, confound, luck, extreme, null, respondent, representative, experiment, third factor,
    spread, coincidence, leading question
  hints: >-
    data, effect, result, group, test, measure, value, cause, size, compare, difference, question, probability
machine_learning:
  related_ids: data_work, statistics
  triggers: >-
    overfitting, machine learning, model, training and test, neural network, classification, cross validation,
    precision, recall, clustering, predict
  cues: >-
    training, memorise, noise, regularisation, validation, unseen, generalise, feature, accuracy, hold out,
    test set, false positive, threshold, baseline, leak
  hints: data, pattern, example, score, learn, simple, new, error
data_cleaning:
  related_ids: data_work, statistics
  triggers: >-
    data set, dataset, missing values, missing data, cleaning, data quality, spreadsheet, dashboard, outlier,
    excel, visualise, chart
  cues: >-
    duplicate, missing, blank, impute, row, column, format, null, range, formula, totals, median, source,
    typo, inconsistent, pivot, axis, drop
  hints: data, check, value, error, date, remove, record, pattern
valuation:
  related_ids: finance, accounting, markets
  triggers: >-
    valuation, value a, valuing, discounted cash flow, dcf, enterprise value, equity value, ebitda,
    undervalued, wacc, net present value, leveraged buyout, multiple
  cues: >-
    cash flow, discount, comparable, terminal, earnings, peer, debt, equity, cost of capital, precedent,
    market cap, shareholder, similar, yield
  hints: forecast, price, profit, growth, company, asset, market, range, share
accounting:
  related_ids: accountancy, finance, valuation
  triggers: >-
    accrual, prepayment, depreciation, balance sheet, financial statements, working capital, cash, profit,
    reconciliation, ledger, double entry, variance, revenue, income statement, gross margin, tax, vat, budget,
    goodwill, break even
  cues: >-
    invoice, asset, liability, expense, receivable, payable, debtor, creditor, year end, bill, equity,
    inventory, useful life, accounts, bank statement, allowance, hmrc, deduct, retained, period, owe, supplier
  hints: cost, pay, paid, record, sale, stock, month, year, income, customer, spread
auditing:
  related_ids: accountancy, accounting
  triggers: >-
    audit, auditor, materiality, internal control, going concern, overstated, due diligence, money laundering,
    fraud
  cues: >-
    misstatement, evidence, sample, invoice, threshold, segregation, approve, authorise, cut off, accounts,
    suspicious, identity, source of funds, transaction, verify, sign off
  hints: risk, test, check, error, payment, client, review, prevent, profit
markets:
  related_ids: finance, valuation, economics
  triggers: >-
    bond, yield, interest rate, share, derivative, option, hedge, diversification, portfolio, credit,
    liquidity, stress testing, insurance, pension, adverse selection, moral hazard, discount rate, premium,
    annuity, mortality, inflation
  cues: >-
    coupon, investor, return, maturity, default, claims, insurer, liabilities, present value, volatility,
    high risk, policyholder, capital, loss, duration, reserve, lend, borrower
  hints: price, risk, rate, pay, market, buy, fixed, future, value, bank
economic_theory:
  related_ids: economics, government
  triggers: >-
    market failure, elasticity, opportunity cost, gdp, monopoly, supply and demand, fiscal, monetary, policy,
    minister, briefing, intervene, negative externality, an externality
  cues: >-
    incentive, subsidy, tax, pollution, public good, welfare, consumer, government, counterfactual,
    recommendation, options, demand, outcome, pilot, evaluation
  hints: price, cost, market, benefit, evidence, compare, decision
clinical_assessment:
  related_ids: health, patient_care, medicines
  triggers: >-
    sepsis, deteriorating, unwell, respiratory rate, blood pressure, fluid balance, observations, vital signs,
    handover, abcde, triage, dehydration, stroke, symptom, patient, news2, diabetes, shock
  cues: >-
    breathing, breaths, pulse, temperature, urine, oxygen, airway, confusion, early warning, escalate,
    antibiotics, infection, kidney, heart, lungs, fever, sbar, circulation, blood, saturation, doctor,
    catheter, weakness, slurred, speech, face, vision, chest, clot, rash, swelling, headache, nausea, glucose,
    conscious, treatment, call for help, onset
  hints: chart, score, assess, sign, history, nurse, pain, low, high
patient_care:
  related_ids: health, social_care, clinical_assessment
  triggers: >-
    infection control, hand hygiene, pressure ulcer, pressure sore, reposition, wound, consent, capacity,
    dignity, person centred, safeguarding, care plan, vulnerable, confidentiality
  cues: >-
    skin, glove, wash, hygiene, ppe, tissue, blood flow, abuse, neglect, harm, best interests, retain, weigh,
    voluntary, withdraw, patient, aseptic, protect, referral
  hints: risk, care, understand, decision, record, report, information, family, concern
medicines:
  related_ids: health, science, clinical_assessment
  triggers: >-
    medicine, medication, dose, drug, prescription, anticoagulant, antibiotic, side effect, pharmacology,
    interaction, controlled drug, clinical trial, vaccine
  cues: >-
    allergy, tablet, kidney, renal, liver, bleeding, warfarin, prescriber, bnf, route, resistance, placebo,
    efficacy, pharmacist, patient, weight, immune, antibody, germ, virus, bacteria, receptor, booster,
    inflammation, absorbed, bloodstream
  hints: check, safe, blood, take, chart, label, effect
rehabilitation:
  related_ids: health, clinical_assessment
  triggers: >-
    tendon, back pain, rehabilitation, physiotherapy, muscle, joint, ligament, injury, exercise, formulation,
    intervention, cbt, therapy
  cues: >-
    red flags, range of movement, strength, stiffness, pain, collagen, mobility, goals, function, stretch,
    thoughts, diagnosis, questionnaire, symptoms, session, patient
  hints: load, rest, history, assess, week, progress, measure
laboratory:
  related_ids: science, health, energy
  triggers: >-
    assay, pcr, experiment, negative controls, chromatography, catalyst, titration, compound, purity,
    blood sample, calibration, enzyme, dna, cell, reaction, spectroscopy, buffer, literature review,
    quality control, microscope, molecule, photosynthesis, respiration, osmosis, mitosis, gene, protein, acid,
    atom, evolution
  cues: >-
    reagent, contamination, solvent, activation energy, nmr, mass, protein, primer, stationary phase,
    concentration, haemolysis, sample, standard, pipette, peak, papers, control, ph, bond, lab, glucose,
    oxygen, membrane, plant, electron, ion, substrate, organism, chemical
  hints: temperature, result, test, rate, method, measure, repeat, energy, known
structures:
  related_ids: construction, engineering, mechanics
  triggers: >-
    concrete, steel, beam, bridge, dead load, live load, shear, bending, foundation, soil, clay, column,
    truss, expansion joint, buckling, settle, embodied carbon, retaining wall, a building
  cues: >-
    tension, compression, crack, reinforcement, weight, force, pile, ground, bearing, settlement, slab,
    deflection, span, deck, cement, timber, expand, contract, stiff, grains, permanent, support, load,
    structure
  hints: strength, design, water, stress, material, temperature, site, move, floor
mechanics:
  related_ids: engineering, structures
  triggers: >-
    stress and strain, strain, fatigue, material, torque, gear, bearing, tolerance, wing, lift, stall,
    composite, aluminium, thermodynamics, engine, friction, corrosion, welding, finite element,
    factor of safety
  cues: >-
    crack, force, stress, yield, stiffness, modulus, cycle, deform, elastic, airflow, angle of attack, drag,
    alloy, notch, steel, metal, carbon fibre, load, pressure
  hints: strength, weight, part, surface, heat, area, design, fail, cost
electrical:
  related_ids: engineering, energy
  triggers: >-
    voltage, circuit, capacitor, electricity, transformer, resistor, transistor, diode, inductor,
    power supply, ohms, current, amplifier, motor, earthing, microcontroller
  cues: >-
    resistance, charge, ripple, cable, multimeter, short, fuse, frequency, ac, dc, rail, signal, watt,
    oscilloscope, insulation, coil, power
  hints: loss, heat, output, input, energy, ground, filter, component
process_plant:
  related_ids: engineering, science
  triggers: >-
    reactor, hazop, scaled up, distillation, heat exchanger, pump, bottleneck, production line, lean,
    six sigma, quality assurance, mass balance, cavitation
  cues: >-
    heat transfer, mixing, flow, pressure, valve, hazard, throughput, cycle time, defect, deviation, vapour,
    boiling, batch, inspection, station, plant, downtime, waste
  hints: temperature, process, volume, safety, rate, product, step, queue
legal_principles:
  related_ids: law, government
  triggers: >-
    contract, law, legal, legally, court, negligence, tort, warranty, indemnity, liability, privilege,
    defamation, claimant, burden, cross examination, consideration, copyright, crime, police power,
    unfair dismissal, for a hearing, what rights
  cues: >-
    party, breach, damages, duty, acceptance, clause, defendant, judge, witness, evidence, reasonable, sue,
    liable, lawyer, solicitor, intention, statute, remedy, prosecution, lawful, licence, bundle, hearing,
    rights, promise, deed, exchange, enforceable, binding
  hints: claim, loss, buyer, seller, client, agreement, prove, case, document, offer
pedagogy:
  related_ids: education
  triggers: >-
    pupil, lesson, class, classroom, child, formative, summative, marking, differentiation, scaffolding,
    phonics, reading, behaviour management, teach, curriculum
  cues: >-
    teacher, whiteboard, misconception, quiz, exit ticket, student, exam, grade, modelling, retrieval,
    prior knowledge, hands up, independent, worksheet, routine, praise
  hints: question, answer, learn, understand, task, feedback, example, group, explain
marketing_methods:
  related_ids: marketing, media, editorial
  triggers: >-
    campaign, marketing, advert, social media, seo, search results, conversion, landing page, audience,
    press release, headline, brand, tone of voice, segmentation, sales lead, prospect, funnel
  cues: >-
    click, open rate, channel, engagement, traffic, call to action, keyword, visitor, reach, impressions, roi,
    sign up, purchase, coverage, journalist, unsubscribe, decision maker, backlinks, persona, reader, promise,
    curiosity, attention, benefit, value proposition, competitor, awareness, objective, cost per, leads,
    google, search, rank, links, site, visits, organic, paid
  hints: >-
    customer, content, post, sale, email, message, budget, target, page, test, buy, read, words, specific,
    spend
design_methods:
  related_ids: computing, marketing, construction
  triggers: >-
    usability, accessible, accessibility, visual hierarchy, user research, wireframe, typography, prototype,
    print, screen reader, user experience, site analysis, feature
  cues: >-
    user, contrast, colour, font, layout, participant, think aloud, keyboard, label, alt text, white space,
    cmyk, resolution, interface, daylight, orientation, adoption, retention
  hints: task, design, watch, size, test, screen, people, page, impact
editorial:
  related_ids: media
  triggers: >-
    verify a claim, proofreading, copy editing, manuscript, newsworthy, shoot, source, fact check, story
  cues: >-
    author, reader, editor, grammar, typo, spelling, publish, quote, reverse image, original, crew, location,
    script, plot, voice
  hints: check, write, style, text, date, contact, consistent
project_methods:
  related_ids: construction, computing, consulting
  triggers: >-
    critical path, risk register, gantt, requirements, risk assessment, stakeholder, scope, milestone,
    variation, estimate the cost, an event, a project, project management
  cues: >-
    dependency, likelihood, mitigation, owner, float, schedule, sequence, delay, contingency, workshop,
    user stories, sign off, venue, rates, drawings, hazard, workaround, map the process, mock up, prototype,
    users, rank, prioritise, acceptance criteria, observe, must have, performance, longest, tasks, resources,
    probability, project
  hints: risk, task, impact, plan, date, cost, review, list, budget, interview
supply_methods:
  related_ids: logistics, retail
  triggers: >-
    safety stock, inventory, demand, supplier, bids, cost of ownership, lead time, procurement, just in time,
    staffing, supply chain
  cues: >-
    stock, reorder, forecast, service level, variability, warehouse, tender, criteria, weighting, maintenance,
    delivery, seasonal, rota, peak, purchase
  hints: cost, price, order, quality, sales, similar, hold
people_methods:
  related_ids: personnel, law, legal_principles
  triggers: >-
    disciplinary, engaged, engagement, candidate, grievance, redundancy, recruit, onboarding, appraisal,
    performance management
  cues: >-
    employee, investigation, appeal, hearing, survey, turnover, absence, interview, linkedin, referral, acas,
    warning, salary, notice period, retention, allegation, companion, penalty, tribunal, impartial, dismissal,
    misconduct, morale
  hints: staff, fair, manager, evidence, role, policy, consistent
estimation:
  triggers: how many, estimate the number, market size, estimate the size
  cues: >-
    million, thousand, assume, population, roughly, per day, a day, a week, a year, multiply, divide,
    sense check, households, per
  hints: about, people, average, half, so, each, gives
