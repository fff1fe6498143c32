# The business issues of commercial awareness questions.
automation:
  triggers: >-
    ai, artificial intelligence, automation, technology, digital, machine learning, chatgpt, streaming, cloud,
    robots
  cues: >-
    automate, software, tool, algorithm, chatbot, model, data, app, computer, platform, generative, machine,
    predict, human, routine, online, analytics
  hints: system, review, draft, junior, faster, replace, hours, check
climate:
  triggers: >-
    net zero, climate, sustainability, sustainable, carbon, esg, green, electric car, electric vehicle,
    environmental, emissions, renewable, electrification, biodiversity, retrofit
  cues: >-
    flood, recycle, solar, wind, battery, weather, packaging, fossil, diesel, petrol, electric, heat pump,
    footprint, reuse, decarbonise, storm, greenwashing, plastic, pollution, insulation, hydrogen, grid, ev,
    engine
  hints: waste, energy, fuel, target, regulation, report, transition
interest_rates:
  related_ids: downturn
  triggers: interest rate, rates, borrowing, bank of england
  cues: >-
    borrow, debt, loan, mortgage, refinance, lender, saver, savings, repayment, credit, bond, leverage,
    deposit, valuation, interest, fixed deal, fixed rate, own homes, homeowners, in the bank, base rate, lend,
    dearer, repay, financing, discount rate, gilts
  hints: invest, cost, deal, spend, price, cash, expensive
inflation:
  related_ids: downturn
  triggers: inflation, cost of living, rising prices, rising costs, energy prices, material prices
  cues: >-
    price, wage, salary, bills, rent, afford, cut back, squeeze, trade down, own brand, pass on, cheaper,
    index, go up, less money, disposable, household, costs rise
  hints: cost, margin, budget, spend, energy, food, rise, pay, fixed
downturn:
  triggers: recession, economy, downturn, insolvency, slowing, exchange rate, productivity, economic climate
  cues: >-
    dry up, cut back, restructuring, redundancy, unemployment, default, recovery, confidence, cyclical,
    growth, inflation, rates, delay, bad debt, spending, demand, gdp, administration, distressed
  hints: cut, budget, fall, cost, debt, invest, cash, price, deal, wage, client
remote_work:
  triggers: hybrid, remote working, working from home, flexible working, four day week
  cues: >-
    office, remote, commute, at home, from home, desk, flexibility, floor space, in person, days a week,
    video call, laptop, anywhere, overhear, days together, zoom, teams call, isolation, productivity, lease,
    london
  hints: home, staff, rent, space, city, junior, team, floor
labour:
  triggers: >-
    minimum wage, living wage, employment rights, skills shortage, shortage, national insurance, strike,
    immigration, labour, employment law, graduates, job market
  cues: >-
    wage, salary, hire, worker, employer, recruit, union, visa, employee, talent, apprentice, turnover,
    retention, vacancy, training, workforce, jobs, poach, agency
  hints: pay, staff, hours, cost, skill, people, leave
diversity:
  triggers: diversity, inclusion, equality, gender
  cues: >-
    diverse, background, women, ethnic, bias, groupthink, perspective, talent, represent, pay gap, minority,
    inclusive, disabled, social mobility
  hints: different, hire, recruit, team, people, same
trade:
  triggers: >-
    brexit, tariff, trade war, sanctions, overseas, global events, international, abroad, globalisation,
    just in time, geopolitical
  cues: >-
    export, import, border, eu, europe, supply chain, currency, exchange rate, war, shipping, china, ukraine,
    country, local, oil, foreign, red sea, pandemic, port, stock, buffer, america, us market, abroad,
    the pound, dollar, euro, partner, joint venture, political, language, india, asia, africa, conflict,
    sanction, different rules, customs duty, home market, cultural
  hints: trade, supplier, regulation, market, cost, price, global, culture
social_media:
  triggers: social media, influencer, advertising, campaign, rebrand
  cues: >-
    tiktok, instagram, video, creator, follower, post, platform, viral, advert, audience, youtube, content,
    brand, logo, poster
  hints: online, young, buy, share, trust, search
pricing:
  triggers: pricing, loyalty, subscription, discount, worth paying, make money, makes money, its money
  cues: >-
    price, margin, charge, member, fee, premium, commission, profit, income, ticket, grant, funding, sell,
    licence, billing, donation, contracts, givers, donors, gifts, trusts, costs double, holds its value,
    quality, pay more, willing to pay, sales, advertising, interest, rent, per cent of, comes from, revenue
  hints: cheap, pay, cost, customer, card, points, client
cyber:
  triggers: data breach, cyber, privacy, ransomware, data protection
  cues: >-
    breach, hack, attack, fine, gdpr, ico, security, leak, stolen, password, cookies, consent, ransom,
    regulator, penalty, insurance, recovery, systems down, outage, private, customer data, notify,
    compensation, backup, phishing
  hints: data, trust, reputation, system, customer, hit
ageing:
  triggers: ageing, older people, demographic
  cues: older, elderly, retire, pension, over 65, age, care, dementia, chronic, longer, frail, population
  hints: demand, health, workforce, younger, home
regulation:
  triggers: regulation, new law, legislation, rules, compliance, policy
  cues: >-
    act, regulator, rule, law, comply, fine, duty, ban, fca, government, bill, tax, levy, reform,
    consultation, require, enforcement, standard
  hints: cost, report, firms, new, change, risk
competition:
  triggers: competitor, rivals, competition, disrupt
  cues: >-
    rival, compete, market share, entrant, start up, undercut, differ, whereas, unlike, compared, cheaper,
    niche, challenger, big four, discounter, apart, specialise, switch, can not win, high street,
    half as much, bigger, you are the, your strength, what sets
  hints: price, brand, customer, larger, smaller, than, win, offer, sell, against, others, main
deal:
  triggers: deal, merger, acquisition, takeover, buyout
  cues: >-
    bought, purchase, acquire, bid, premium, buyer, target, stake, shareholder, billion, million, synergy,
    valuation, sold, merge
  hints: price, debt, regulator, value, saving, profit, buy
outlook:
  is_open: true
  triggers: >-
    challenge, trend, news, story, opportunity, issue, threat, company you, which company, which brand,
    a brand, a company, a business that, if you ran, know about, development, happening, heading, future, our,
    business, industry, sector, market, organisation, company, customers, should
  cues: >-
    competitor, rival, companies, consumer, price, cost, revenue, profit, margin, fee, sales, demand, supply,
    invest, investor, debt, tax, wage, regulator, government, funding, growth, brand, employer, economy,
    retailer, landlord, annual report, shareholder, strategy
  hints: >-
    firm, client, rate, policy, budget, product, staff, spend, buy, sell, money, cash, online, risk, public,
    our, should, story, future, development
