- id: project_manager
  title: Project manager
  sector: operations
  synonyms: [Project coordinator, PMO analyst, Project officer, Delivery manager, Construction manager]
  keywords: [project management, pmo, project support, site manager, scrum master, project delivery]
  core_skills: [Project management, Project planning, Stakeholder management, Risk management, Budgeting]
  supporting_skills:
    [Agile, Reporting, Microsoft Project, Excel, Leadership, Jira, Change management, Scheduling,
     Communication, Supplier management]
  qualifications: [Project management, Business, Engineering, APM, PRINCE2]

- id: supply_chain_analyst
  title: Supply chain analyst
  sector: operations
  synonyms: [Logistics coordinator, Demand planner, Supply planner, Logistics manager, Merchandiser]
  keywords: [supply chain, logistics, merchandising]
  core_skills: [Supply chain management, Inventory management, Forecasting, Excel, Data analysis, Logistics]
  supporting_skills:
    [ERP systems, Supplier management, Process improvement, Procurement, Power BI, SQL, Reporting, Lean,
     Stakeholder management]
  qualifications: [Supply chain management, Logistics, Business, CILT]

- id: procurement_officer
  title: Procurement officer
  sector: operations
  synonyms: [Buyer, Procurement analyst, Assistant buyer, Category manager]
  keywords: [procurement, purchasing, buying]
  core_skills: [Procurement, Supplier management, Negotiation, Tendering, Contract management]
  supporting_skills:
    [Excel, Data analysis, Stakeholder management, ERP systems, Commercial awareness, Market research,
     Budgeting, Supply chain management]
  qualifications: [Business, Supply chain management, CIPS]

- id: operations_manager
  title: Operations manager
  sector: operations
  synonyms: [Operations analyst, Retail manager, Area manager, Hospitality manager, Store manager]
  keywords: [operations, retail management, business management, general management, hotel manager]
  exact_keywords: [management]
  core_skills: [People management, Process improvement, Leadership, Reporting, Scheduling]
  supporting_skills:
    [Operations management, Budgeting, Customer service, Health and safety, Inventory management, Excel,
     Data analysis, Problem solving, Commercial awareness]
  qualifications: [Business, Management]

- id: events_coordinator
  title: Events coordinator
  sector: operations
  synonyms: [Event manager, Events assistant, Event planner, Conference producer]
  keywords: [events, event management]
  core_skills: [Event management, Budgeting, Supplier management, Organisation, Client relationships]
  supporting_skills:
    [Social media, Risk assessment, Negotiation, Customer service, Project planning, CRM, Scheduling,
     Email marketing]
  qualifications: [Events management, Hospitality, Marketing]
