- id: accountant
  title: Accountant
  sector: finance
  synonyms:
    [Management accountant, Chartered accountant, Accounts assistant, Finance assistant, Financial accountant,
     Bookkeeper]
  keywords: [accounting, accountancy, aca, acca, cima, accounts]
  core_skills: [Financial reporting, Reconciliations, Excel, Bookkeeping, Management accounting]
  supporting_skills:
    [Accounting software, Accounting standards, Tax, Budgeting, Auditing, Financial analysis, Payroll,
     Attention to detail, ERP systems, Forecasting]
  qualifications: [Accounting, Finance, ACA, ACCA, CIMA, AAT]

- id: auditor
  title: Auditor
  sector: finance
  synonyms: [Audit associate, Internal auditor, External auditor, Assurance associate]
  keywords: [audit, audit and assurance]
  core_skills: [Auditing, Financial reporting, Excel, Accounting standards, Reconciliations]
  supporting_skills:
    [Internal controls, Risk assessment, Data analysis, Client relationships, Attention to detail,
     Commercial awareness, Financial analysis, Teamwork, Bookkeeping]
  qualifications: [Accounting, Finance, Economics, ACA, ACCA]

- id: tax_adviser
  title: Tax adviser
  sector: finance
  synonyms: [Tax associate, Tax consultant, Tax analyst, Tax accountant]
  keywords: [tax]
  core_skills: [Tax, Excel, Research, Client relationships, Attention to detail]
  supporting_skills:
    [Financial reporting, Regulatory compliance, Report writing, Commercial awareness, Accounting software,
     Reconciliations, Numeracy]
  qualifications: [Accounting, Law, Economics, ATT, CTA]

- id: financial_analyst
  title: Financial analyst
  sector: finance
  synonyms: [Finance analyst, FP&A analyst, Commercial analyst, Treasury analyst, Pricing analyst]
  keywords: [finance, commercial finance]
  core_skills: [Financial analysis, Excel, Financial modelling, Forecasting, Budgeting]
  supporting_skills:
    [Management accounting, Financial reporting, Data analysis, Power BI, SQL, Reporting,
     Stakeholder management, Presentation skills, Commercial awareness, Reconciliations, VBA]
  qualifications: [Finance, Economics, Accounting, Mathematics, CIMA]

- id: investment_banking_analyst
  title: Investment banking analyst
  sector: finance
  synonyms: [Investment banker, M&A analyst, Corporate finance analyst, Private equity analyst]
  keywords: [investment banking, corporate finance, banking, banker]
  core_skills:
    [Financial modelling, Valuation, Excel, Financial analysis, Mergers and acquisitions, PowerPoint]
  supporting_skills:
    [Pitch books, Due diligence, Financial markets, Bloomberg, Market research, Financial reporting,
     Commercial awareness, Presentation skills, Investment research]
  qualifications: [Finance, Economics, Mathematics, CFA]

- id: investment_analyst
  title: Investment analyst
  sector: finance
  synonyms:
    [Equity research analyst, Asset management analyst, Trader, Quantitative analyst, Wealth manager,
     Financial planner, Financial adviser]
  keywords:
    [asset management, investment management, wealth management, trading, sales and trading, global markets,
     paraplanner, portfolio analyst]
  core_skills: [Investment research, Financial markets, Financial analysis, Excel, Valuation]
  supporting_skills:
    [Portfolio management, Financial modelling, Bloomberg, Python, Statistics, Economic analysis,
     Risk management, Presentation skills, Report writing]
  qualifications: [Finance, Economics, Mathematics, CFA, IMC]

- id: actuary
  title: Actuary
  sector: finance
  synonyms: [Actuarial analyst, Actuarial consultant, Underwriter]
  keywords: [actuarial, underwriting]
  core_skills: [Statistics, Actuarial modelling, Excel, Data analysis, Risk management]
  supporting_skills:
    [R, Python, VBA, SQL, Insurance, Pensions, Financial modelling, Communication, Regression analysis]
  qualifications: [Actuarial science, Mathematics, Statistics, IFoA]

- id: risk_analyst
  title: Risk analyst
  sector: finance
  synonyms: [Credit analyst, Credit risk analyst, Fraud analyst, Risk consultant]
  keywords: [risk, risk management]
  core_skills: [Risk management, Data analysis, Excel, Statistics, Regulatory compliance]
  supporting_skills:
    [Credit analysis, SQL, Python, Financial analysis, Internal controls, Reporting, Financial markets,
     Report writing, SAS]
  qualifications: [Finance, Economics, Mathematics, FRM]
