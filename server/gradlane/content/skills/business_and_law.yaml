# Skills by kind. The fields are described in analysis/matching/skills.py.
tool:
  Xero: {implies: [Accounting software]}
  Sage: {aliases: [sage 50], ambiguous_terms: [Sage], implies: [Accounting software]}
  QuickBooks: {implies: [Accounting software]}
  Accounting software: {aliases: [accounting system]}
  SAP: {ambiguous_terms: [SAP], implies: [ERP systems]}
  ERP systems: {aliases: [erp, netsuite, dynamics 365]}
  Bloomberg: {aliases: [bloomberg terminal, factset, capital iq, refinitiv]}
  CRM: {aliases: [customer relationship management]}
  Salesforce: {implies: [CRM]}
  HubSpot: {implies: [CRM]}
  HR systems: {aliases: [hris, applicant tracking system], ambiguous_terms: [Workday]}
  Westlaw: {aliases: [practical law], implies: [Legal research]}
  LexisNexis: {aliases: [lexis, lexis+, lexis nexis], implies: [Legal research]}
  Visio: {aliases: [lucidchart]}
practice:
  Financial reporting:
    aliases:
      [financial statement, statutory accounts, annual accounts, year-end accounts, accounts preparation]
  Management accounting: {aliases: [management accounts, month-end, accruals, cost accounting]}
  Bookkeeping:
    aliases:
      [double-entry, journal entries, general ledger, purchase ledger, sales ledger, accounts payable,
       accounts receivable, invoicing, credit control, posted journals]
  Reconciliations:
    aliases: [reconciliation, reconciled, reconciling, reconcile]
    implies: [Attention to detail]
  Accounting standards: {aliases: [ifrs, uk gaap, frs 102, gaap]}
  Auditing: {aliases: [audit, audited, external audit, internal audit, substantive testing]}
  Internal controls: {aliases: [controls testing, control testing, sox]}
  Tax:
    aliases: [taxation, corporation tax, vat, tax return, self assessment, tax computation, capital gains]
  Payroll: {}
  Budgeting: {aliases: [budget, budget management, budget tracking, cost control]}
  Forecasting: {aliases: [forecast, forecasted, demand planning, time series]}
  Financial analysis: {aliases: [variance analysis, ratio analysis, cash flow analysis, fp&a, p&l]}
  Financial modelling:
    aliases: [financial model, three-statement model, lbo, cash flow model]
    implies: [Financial analysis]
  Valuation: {aliases: [dcf, discounted cash flow, comparable companies, precedent transactions, red book]}
  Mergers and acquisitions: {aliases: [m&a, corporate finance, private equity]}
  Financial markets: {aliases: [capital markets, equities, fixed income, derivatives, foreign exchange]}
  Investment research:
    aliases: [equity research, stock pitch, investment analysis, credit research]
    implies: [Research]
  Portfolio management: {aliases: [asset allocation, asset management, portfolio analysis, investment fund]}
  Pitch books: {aliases: [pitch book, pitchbook, pitch deck, information memorandum]}
  Due diligence: {}
  Actuarial modelling: {aliases: [actuarial, reserving, stochastic modelling, survival model, chain ladder]}
  Insurance: {aliases: [underwriting, reinsurance, solvency ii]}
  Pensions: {aliases: [defined benefit]}
  Risk management:
    aliases: [risk register, risk analysis, operational risk, market risk, stress testing, raid log]
  Risk assessment: {aliases: [assessed risk, assessing risk]}
  Credit analysis: {aliases: [credit risk, credit scoring]}
  Regulatory compliance:
    aliases: [compliance, fca, financial regulation, regulatory reporting, consumer duty]
  Anti-money laundering: {aliases: [aml, kyc, know your customer, financial crime, sanctions screening]}
  Data protection: {aliases: [gdpr, information governance, data privacy]}
  Economic analysis: {aliases: [microeconomics, macroeconomics, economic modelling, economic research]}
  Econometrics: {aliases: [econometric, difference-in-differences, panel data], implies: [Statistics]}
  Cost-benefit analysis: {aliases: [green book, options appraisal, economic appraisal]}
  Business analysis: {aliases: [gap analysis]}
  Requirements gathering:
    aliases:
      [requirements analysis, requirements elicitation, business requirements, gathered requirements,
       user requirements]
  Process mapping: {aliases: [process map, bpmn, uml, mapped processes]}
  Process improvement:
    aliases:
      [continuous improvement, process optimisation, streamlined, service improvement, quality improvement]
  User acceptance testing: {aliases: [uat]}
  Business cases: {aliases: [business case]}
  Business strategy:
    aliases: [strategy consulting, strategic analysis, market entry, market sizing, growth strategy]
  Change management: {aliases: [business change, business transformation]}
  Stakeholder management: {aliases: [stakeholder, stakeholder engagement, liaised, liaising]}
  Client relationships:
    aliases:
      [client care, client management, account management, relationship management, client-facing,
       client meeting, client service, client liaison, client contact]
  Project management:
    aliases: [managed projects, project delivery, project coordination, prince2, apm pfq, project-managed]
    implies: [Organisation]
  Project planning: {aliases: [project plan, gantt chart, gantt, critical path]}
  Reporting:
    aliases:
      [kpi, kpis, management information, weekly report, monthly report, performance report, status report]
  Sales: {aliases: [selling, upselling, cross-selling, sales target, b2b sales, telesales]}
  Business development: {aliases: [lead generation, prospecting, cold calling, new business, sales pipeline]}
  Recruitment:
    aliases:
      [recruiting, talent acquisition, shortlisting, shortlisted candidates, candidate screening,
       candidate sourcing, screened cvs]
  Employee relations: {aliases: [grievance, disciplinary, absence management]}
  Onboarding: {aliases: [induction, new starter]}
  Learning and development: {aliases: [l&d, training delivery, training session, training programme]}
  HR policies: {aliases: [hr policy, hr administration, employee handbook]}
  Diversity and inclusion: {aliases: [edi, equality and diversity, widening participation]}
  Supply chain management: {aliases: [supply chain]}
  Logistics: {aliases: [freight, transport planning, warehousing, warehouse operations]}
  Inventory management: {aliases: [stock control, stock management, inventory, stocktake, stock level]}
  Procurement: {aliases: [purchasing, strategic sourcing, purchase order, category management]}
  Tendering: {aliases: [tender, rfp, rfq, bid writing]}
  Supplier management: {aliases: [supplier, vendor management]}
  Contract management: {aliases: [contract administration]}
  Operations management: {aliases: [operational planning, daily operations]}
  Scheduling: {aliases: [rota, resource planning, capacity planning, diary management, workforce planning]}
  People management:
    aliases:
      [line management, team management, staff management, managed a team, supervised, performance management]
  Event management:
    aliases: [event planning, event coordination, organised events, event logistics, events management]
    implies: [Organisation]
  Administration: {aliases: [administrative, data entry, minute taking, office administration]}
  Property management:
    aliases: [landlord and tenant, rent review, lease renewal, lettings, commercial property, real estate]
  Legal research: {aliases: [case law, researched the law, research note, research memo], implies: [Research]}
  Legal drafting:
    aliases: [drafting, drafted, legal writing, letters of advice, witness statement, skeleton argument]
  Contract law: {aliases: [contract review, commercial contract, reviewed contracts, nda, contracts]}
  Litigation: {aliases: [dispute resolution, arbitration, civil procedure, tribunal, court proceedings]}
  Advocacy: {aliases: [mooting, moot, mock trial, oral submissions, cross-examination, debating]}
  Document review:
    aliases: [disclosure, e-disclosure, bundling, trial bundle, court bundle, hearing bundle, bundle]
    implies: [Attention to detail]
  Client interviewing:
    aliases: [client interview, interviewed clients, advised clients, attendance note, taking instructions]
    implies: [Client relationships]
  Case management: {aliases: [casework, caseload, case file, file management]}
  Pro bono: {aliases: [law clinic, legal advice clinic, legal advice centre, citizens advice]}
  Corporate law: {aliases: [company law, commercial law]}
  Employment law: {}
  Property law: {aliases: [conveyancing, land law]}
  Criminal law: {aliases: [criminal justice, criminal procedure]}
