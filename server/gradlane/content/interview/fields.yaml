# Fields of knowledge, in the format of topics.yaml. They expose a technical answer from another field.
software:
  label: Technology
  triggers: >-
    software, code, database, api, algorithm, server, thread, bug, programming, web, network, security,
    encryption, cloud, sql, git, deployment, unit test, recursion, laptop, password, phishing, inner join,
    left join, query, python, java, javascript, compiler, inheritance, object oriented, stack, hash, cache,
    http, container
  cues: >-
    code, database, server, request, memory, function, test, api, query, table, row, index, key, array, hash,
    thread, process, log, deploy, user, network, cache, file, program, app, browser, password, attacker,
    encrypt, commit, branch, class, object, data, system, version, release
statistics:
  label: Data
  triggers: >-
    data, statistic, regression, correlation, p value, model, sample, overfitting, median, survey, forecast,
    dashboard, hypothesis
  cues: >-
    data, sample, mean, median, average, variable, model, outlier, bias, test, significant, random, chance,
    predict, training, row, column, value, distribution, effect, missing, duplicate, chart, error, pattern,
    cause, experiment, control, group
finance:
  label: Finance
  triggers: >-
    cash, profit, valuation, value a company, balance sheet, depreciation, audit, accrual, tax, bond, equity,
    debt, revenue, financial, materiality, ebitda, capital, insurance, pension, yield, reconciliation, ledger,
    accounts
  cues: >-
    cash, profit, cost, asset, liability, revenue, debt, equity, discount, capital, value, invoice, balance,
    account, tax, share, interest, price, growth, expense, statement, pay, investor, rate, sale, income,
    earnings, risk
clinical:
  label: Clinical knowledge
  triggers: >-
    patient, infection, sepsis, clinical, medicine, medication, dose, drug, prescription, wound, symptom,
    consent, ward, diagnosis, blood
  cues: >-
    patient, dose, drug, infection, blood, pressure, temperature, breathing, doctor, nurse, chart,
    observation, symptom, escalate, hand, glove, hygiene, allergy, pain, ward, assess, consent, airway,
    treatment, medicine, pharmacy, tablet, record, history, family
engineering:
  label: Engineering
  triggers: >-
    concrete, steel, beam, bridge, load, strain, fatigue, circuit, voltage, foundation, material, bending,
    structure, heat, pump, reactor, wing, site, subcontractor, contractor, drawing, harness
  cues: >-
    load, force, stress, steel, concrete, beam, crack, tension, compression, material, temperature, heat,
    current, voltage, design, soil, ground, strength, flow, pressure, weight, site, drawing, safety, stop,
    engineer, foreman, inspect, measure, energy
law:
  label: Legal knowledge
  triggers: contract, law, legal, court, negligence, tort, warranty, liability, privilege, defamation
  cues: >-
    contract, party, court, law, legal, liability, claim, breach, damages, duty, offer, acceptance, promise,
    buyer, seller, clause, client, evidence, judge, right, loss, agreement
teaching:
  label: Teaching
  triggers: pupil, lesson, class, classroom, child, parent, school, assessment, marking, safeguarding
  cues: >-
    pupil, child, class, lesson, teach, teacher, parent, school, question, answer, mark, whiteboard,
    behaviour, safeguarding, learn, student, task, misconception, department, quiz, detention
marketing:
  label: Marketing
  triggers: campaign, marketing, advert, social media, seo, post, audience, press, headline
  cues: >-
    campaign, audience, click, conversion, open rate, channel, brand, advert, post, content, sale, engagement,
    reach, search, email, customer, comment, message, budget, traffic, test, target
