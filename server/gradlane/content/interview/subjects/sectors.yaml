# Lines of work. A question that names one needs an answer with some of its vocabulary.
health:
  related_ids: science
  triggers: >-
    nurse, nursing, patient, ward, hospital, nhs, clinical, clinician, doctor, medicine, medication, pharmacy,
    pharmacist, midwife, midwifery, physiotherapy, physiotherapist, healthcare, paramedic, dose, prescription,
    prescriber, medical, intensive care, care home, dentist, dentistry, radiography, radiographer,
    mental health, psychology, psychologist, therapy, therapist, dietitian, veterinary, vet, relative
  cues: >-
    health, drug, gp, surgery, bed, allergy, blood, symptom, pain, illness, treatment, discharge, tablet,
    diagnosis, clinic, injury, breathing, stroke, dementia, cancer, diabetes, rehabilitation, recovery, carer,
    ambulance, waiting list, scan, x ray, preceptorship, bedside, infection, observations, insulin, kidney,
    heart, anxiety, depression, hospice, social care, birth, labour ward, in charge, chart, bypass, washing,
    feeding, support worker, unwell, sick, diagnosed, stitches, clots, analgesia, soreness, caring, first aid,
    shadowed, wellbeing, autistic, autism, brain, counselling, staffing, agency staff, nurses, winter, beds,
    prevention, burn out, a e, hospitals, resident
  hints: >-
    care, placement, family, trust, unit, consultant, ill, notes, safe, look after, community, nan, operation,
    condition, treat, behaviour, trusts
education:
  triggers: >-
    to teach, in teaching, why teaching, into teaching, teacher, pupil, school, classroom, class, lesson,
    education, coursework, homework, child, children, young people, parent, curriculum, marking, universities,
    primary, secondary
  cues: >-
    teach, tutor, safeguarding, exam, ofsted, detention, head of department, whiteboard, misconception,
    reteach, boy, girl, kids, year 7, year 8, year 9, year 10, year seven, year eight, year nine, year olds,
    gcse, phonics, student, tuition, youth, teenager, mark scheme, attendance, senco, behaviour, coached,
    coaching, under tens, year 1, year 2, year 3, year 4, year 5, year 6, year 11, sixth form, lad, lightbulb,
    clicked, rolls, speech, special needs, sen, academy, headteacher, literacy, numeracy, teaching assistant,
    tutee, graduates, international students
  hints: learn, reading, maths, subject, club, explain, mark, young, department, university, fees
law:
  triggers: >-
    in law, why law, study law, into law, law firm, commercial law, employment law, family law, criminal law,
    legal, solicitor, barrister, lawyer, court, training contract, paralegal, litigation, the bar
  cues: >-
    law, contract, tribunal, clause, lease, seat, judge, deed, breach, damages, vacation scheme, patent,
    defendant, claimant, pupillage, counsel, advocacy, moot, pro bono, advice centre, billable, dispute,
    rights, hearing, justice, small print, drafting, trainee, citizens advice, eviction, high street firm,
    law clinic, legislation, precedent, debating, mooting, argue
  hints: client, case, firm, claim, argument, advise, partner, matter, deal, letter, fee, notice, the rules
accountancy:
  related_ids: finance
  triggers: audit, auditor, accountant, accounting, accountancy, tax, bookkeeping, finance director
  cues: >-
    accounts, aca, acca, cima, ledger, invoice, reconcile, treasurer, balance sheet, financial, finance,
    fraud, year end, materiality, hmrc, vat, big four, the books, till, judgement, evidence, assurance,
    the money, made a loss, cash flow, payroll, expenses, budget, owners, receipts, spreadsheet,
    small business, profit, numbers
  hints: >-
    client, firm, figures, business, fee, check, sample, test, qualification, stock, prove, management,
    return, practice
finance:
  related_ids: accountancy
  triggers: >-
    finance, financial, bank, banking, pension, insurance, insurer, actuarial, actuary, asset management,
    trading, fintech, private equity, underwriting, wealth, investment banking, investment management,
    in investment
  cues: >-
    loan, debt, equity, investor, valuation, asset, lend, mortgage, premium, shareholder, shares,
    stock market, portfolio, fund, bond, deposit, saver, savings, interest rate, capital, acquisition, merger,
    claims, probability, mortality, credit, markets, cfa, spring week, treasurer, money, invest
  hints: >-
    client, cash, profit, risk, model, deal, price, rate, numbers, account, margin, maths, return, economics
engineering:
  related_ids: construction
  triggers: >-
    engineer, engineering, manufacturing, manufacturer, factory, aerospace, aviation, automotive, car makers,
    mechanical, electrical, devices, railway, rail
  cues: >-
    prototype, cad, machine, motor, engine, circuit, component, production line, chartership, chartered,
    formula student, robot, fatigue, aircraft, vehicle, car, workshop, tolerance, plant, battery, signal,
    sensor, took it apart, physics, turbine, pump, bridge, structure, lathe, moped, bike, rebuilt, suspension,
    race car, mechanism, how things work, gear, weld, designed, electronics, lego, rocket, drone
  hints: design, build, test, material, model, fix, repair, technical, site, project, failure, product
construction:
  related_ids: engineering
  triggers: >-
    construction, infrastructure, contractor, subcontractor, concrete, steel, bridge, surveyor, architect,
    architecture, scaffold, housebuilder, housing, civil engineering, property, real estate, on site,
    reinforcement, town planning, quantity surveying, in surveying
  cues: >-
    site, foreman, drawing, pour, slab, chartership, structure, crane, drainage, flood, builder, cement,
    demolition, refurbishment, planning permission, developer, tenant, landlord, footbridge, tunnel, road,
    foundation, bricklayer, rics, land, flats, timber, retrofit, engineer, houses, new homes
  hints: build, design, load, rent, project, material, planning, space, office, tender
computing:
  related_ids: data_work
  triggers: >-
    software, code, coding, programming, bug, database, server, sprint, deploy, cyber, in tech, in technology,
    into tech, it support, computer science, computing, pull request, ux, games, software developer,
    web developer, be a developer, become a developer
  cues: >-
    app, release, patch, feature, logs, roll back, rollback, python, java, javascript, script, github,
    open source, hackathon, api, sql, debug, cloud, algorithm, computer, laptop, network, security, encrypt,
    programmer, codebase, backend, automate, query, hack, platform, developer, website
  hints: user, build, ticket, test, system, engineer, product, tool, data, technical, fix
data_work:
  related_ids: computing
  triggers: >-
    analytics, data analysis, data science, statistics, statistician, dashboard, query, chart, in data,
    into data, with data, why data, data analyst, the data
  cues: >-
    dataset, sql, python, excel, spreadsheet, analyst, analyse, model, predict, regression, pattern, tally,
    survey, graph, machine learning, forecast, figures, numbers, trend, sample, data, classifier, kaggle,
    trained a, algorithm, visualisation, power bi, tableau, pandas, statistics, analysis, correlation,
    database
  hints: question, insight, evidence, decision, report, count, found, log, curious, r, records, images
science:
  related_ids: health
  triggers: >-
    science, scientist, laboratory, lab, researcher, chemistry, chemist, biology, physics, pharmaceutical,
    biotech, experiment, phd, academia, clinical trial, food industry, in research, research career,
    research sector, into research
  cues: >-
    sample, assay, cell, protein, gene, molecule, compound, reaction, microscope, bench, hypothesis,
    dissertation, drug, pcr, technician, formulation, fieldwork, scientific, paper, discovery, bacteria,
    controls, research
  hints: result, test, project, data, method, study, supervisor, product, degree
retail:
  triggers: >-
    retail, retailer, shop, store, supermarket, high street, grocery, shopper, merchandising, fashion,
    ecommerce
  cues: >-
    basket, shelf, stock, footfall, receipt, checkout, till, discounter, own brand, own label, aisle,
    shop floor, loyalty, aldi, tesco, lidl, amazon, online, range, bakery, returns, shopping, refund
  hints: customer, sales, price, chain, brand, margin, product, buy, delivery, section, rent
hospitality:
  related_ids: retail
  triggers: >-
    hospitality, hotel, restaurant, guest, tourism, travel, airline, catering, pub, in events,
    event management, events industry
  cues: >-
    menu, chef, kitchen, diner, booking, waiter, waitress, bar, cafe, food, meal, venue, wedding, flight,
    passenger, plane, fare, holiday, tourist, front of house, reception, table, festival, delivery apps
  hints: customer, service, staff, wage, rent, price, seat, ticket, chain, site
logistics:
  triggers: >-
    logistics, supply chain, warehouse, lorry, procurement, freight, shipment, depot, shipping, haulage,
    in operations, operations management
  cues: >-
    supplier, stock, driver, pallet, route, courier, parcel, lead time, van, port, delivery, inventory,
    container, forecast, loading, distribution, tender, shortage
  hints: order, shelf, shift, cost, chain, demand, buy, transport
marketing:
  related_ids: media
  triggers: >-
    marketing, advertising, campaign, advert, public relations, pr, agency, copywriting, why sales,
    into sales, in sales
  cues: >-
    brand, audience, click, instagram, tiktok, influencer, social media, socials, post, content, conversion,
    followers, slogan, poster, engagement, newsletter, seo, pitch, sell, commission, promote, cold call,
    consumer, depop, etsy, photo, wording, turnover, why people buy, launch, market research, shoppers, views,
    reach, clicks, branding
  hints: >-
    customer, creative, target, buy, message, story, video, client, ticket, sales, persuade, tested, page,
    email, sold
media:
  related_ids: marketing
  triggers: >-
    journalist, journalism, newspaper, local paper, publishing, broadcasting, television, radio,
    media industry, in media, editorial, film
  cues: >-
    editor, headline, reader, story, article, student paper, news, book, author, manuscript, podcast,
    documentary, subscription, paywall, print, interview, publish, magazine, viewer, streaming, advertising
  hints: write, audience, source, quote, content, local, edit, online
government:
  triggers: >-
    government, civil service, council, councillor, minister, public sector, public service, parliament,
    local authority, in policy, fast stream, police, policing
  cues: >-
    policy, consultation, private office, resident, voter, legislation, briefing, taxpayer, citizen,
    the public, community, benefits, mp, housing, crime, officer, victim, advice centre, food bank, services,
    universal credit, impartial, borough, elected, disability, welfare, whitehall, politics, political, law,
    country, population, public good, campaign, home office, treasury, refugees, inequality
  hints: >-
    department, local, public, people, society, evidence, funding, national, serve, decision, form, forms,
    million, affect, committee
social_care:
  related_ids: health, education
  triggers: >-
    social work, social worker, social care, charity, charities, third sector, youth work, probation,
    non profit
  cues: >-
    foster, safeguarding, vulnerable, families, volunteer, homeless, shelter, refuge, donor, donation,
    fundraising, carer, in care, food bank, support worker, young people, abuse, poverty, helpline, grant,
    advocate, children
  hints: family, support, community, cause, funding, help, home, care, trust
energy:
  related_ids: engineering
  triggers: >-
    energy, electricity, renewable, oil, gas, water sector, water industry, power station, utility, nuclear,
    environment, environmental, conservation
  cues: >-
    grid, solar, wind, turbine, battery, carbon, heat pump, tariff, voltage, river, sewage, water, pollution,
    climate, net zero, emissions, flood, leak, reservoir, habitat, wildlife, ecology, fieldwork, power,
    offshore
  hints: bills, supply, storage, price, sample, network, plant
personnel:
  triggers: hr, human resources, recruitment, recruiter, grievance, employee, candidate
  cues: >-
    payroll, tribunal, vacancy, onboarding, induction, retention, union, hire, workplace, cipd, disciplinary,
    recruit, new starter, turnover, wellbeing, interview, cv, rota, employment, absence, new people,
    new staff, buddy, staff left, people leave, morale, conflict, employee
  hints: >-
    staff, people, manager, training, job, fair, policy, commission, placed, colleagues, culture, development,
    supervisor
consulting:
  triggers: consulting, consultancy, management consultant, good consultant, a consultant, consultants
  cues: >-
    client, case, recommendation, industries, sectors, strategy, problem solving, variety, advise,
    different businesses, engagement
  hints: problem, project, business, analysis, present, team, structure, data, firm
economics:
  related_ids: finance, government
  triggers: economist, why economics, in economics, study economics
  cues: >-
    inflation, incentive, policy, market, econometrics, demand, supply, tax, wage, growth, unemployment,
    trade, economics
  hints: model, data, cost, evidence, behaviour, price
