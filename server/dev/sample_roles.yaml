# Fictional employers and vacancies. A role is [title, salary, what the person will do].
- name: Acme Analytics
  location: Leeds
  about: We are sixty analysts and engineers who turn retailers' data into weekly decisions.
  sponsorship: We can sponsor visas for this role.
  roles:
    - [Graduate Data Analyst, "34000", "rotate through pricing, supply and marketing, and present your findings every Friday"]
    - [Junior Data Scientist, "42000", "build demand forecasts for three national supermarkets"]
    - [Graduate Data Engineer, "38000", "keep two billion till records a day flowing into our warehouse"]
    - [Senior Data Analyst, 58-65k, "own our largest account and coach two graduates"]
    - [Market Research Executive, "29500", "run shopper surveys from first draft to final debrief"]
- name: Northbank
  location: London
  about: Northbank serves four million personal and small business customers across the UK.
  sponsorship: Skilled Worker sponsorship is available on all of our graduate programmes.
  roles:
    - [Insight Analyst, "38500", "explain how customers use our app and what we should change"]
    - [Graduate Investment Banking Analyst, "60000", "value mid-sized companies and prepare pitches for their boards"]
    - [Graduate Risk Analyst, "44000", "stress-test the mortgage book against changing interest rates"]
    - [Graduate Software Engineer, "48000", "ship features to our payments platform from your first month"]
    - [Compliance Analyst, "39000", "review new products against the regulator's consumer rules"]
    - [Graduate Economist, "43000", "write our monthly outlook on wages and house prices"]
    - [Head of Credit Risk, 120-140k, "set lending policy and lead a department of forty"]
- name: Kestrel Energy
  location: Aberdeen
  about: We build and run offshore wind farms in the North Sea.
  roles:
    - [Pricing Analyst, "31000", "model the tariffs that we offer to business customers"]
    - [Graduate Electrical Engineer, "37000", "design the cables and substations that bring power ashore"]
    - [Graduate Mechanical Engineer, "37000", "investigate turbine faults and design them out"]
    - [Graduate Process Engineer, "38000", "help commission our first hydrogen plant"]
    - [Procurement Graduate, "33500", "run tenders for vessels, blades and spares"]
- name: Harbour Foods
  location: Bristol
  about: We are a family firm that makes chilled meals for cafés and hospitals in the South West.
  roles:
    - [Junior BI Analyst, "", "replace our weekly spreadsheets with reports that managers trust"]
    - [Graduate Supply Chain Analyst, "29000", "plan ingredients so that less food goes to waste"]
    - [Marketing Assistant, "26000", "launch our spring menu to 900 stockists"]
    - [Assistant Accountant, "28000", "prepare month-end accounts for two factories"]
- name: Alderwick & Finch
  location: London
  about: We are a City law firm of 300 lawyers, known for technology and energy deals.
  sponsorship: We welcome applications from candidates who need visa sponsorship.
  roles:
    - [Trainee Solicitor, "52000", "complete four six-month seats, one of them with a client"]
    - [Corporate Paralegal, "34000", "organise due diligence and closing documents"]
    - [Compliance Officer, "41000", "check new clients and matters for conflicts"]
    - [Senior Associate Solicitor, "135000", "lead acquisitions and supervise trainees"]
- name: Marlowe Hartigan
  location: Manchester
  about: Our lawyers advise families and growing businesses across the North West.
  sponsorship: Although we hold a sponsor licence, we cannot offer sponsorship for this role.
  roles:
    - [Trainee Solicitor, "32000", "train in property, employment, family and disputes"]
    - [Litigation Paralegal, "25500", "prepare bundles and take first statements from clients"]
    - [HR Assistant, "26000", "look after new starters from offer to first review"]
- name: Pennywell Audit
  location: Birmingham
  about: We audit and advise 1,200 charities and owner-managed businesses.
  sponsorship: We sponsor your ACA exams and give you paid study leave.
  roles:
    - [Graduate Audit Associate, "30500", "visit a different client most weeks while you qualify"]
    - [Graduate Tax Adviser, "31000", "prepare company returns and research reliefs"]
    - [Trainee Accountant, "28500", "produce accounts for a portfolio of small businesses"]
    - [Audit Manager, 55-62k, "plan engagements and review your team's files"]
- name: Thornbury Vale Consulting
  location: London
  about: We help transport, health and government bodies to work better.
  sponsorship: Visa sponsorship is available, and we pay the application fees.
  roles:
    - [Graduate Management Consultant, "45000", "join a team of four on a new client problem every three months"]
    - [Graduate Business Analyst, "42000", "map how services run today and specify how they should"]
    - [Junior Project Manager, "40000", "keep a rail ticketing programme on time and on budget"]
    - [Graduate Data Analyst, "43000", "find the evidence behind each recommendation that we make"]
    - [Economic Consultant, "46000", "appraise the costs and benefits of new infrastructure"]
    - [Graduate Scheme, "41000", "try three of our practices before you choose one"]
- name: Quillstone Capital
  location: Edinburgh
  about: We manage £18 billion for pension funds and universities.
  roles:
    - [Graduate Investment Analyst, "47000", "research listed companies and defend your view to the fund managers"]
    - [Graduate Financial Analyst, "39000", "prepare the budgets and forecasts that our board relies on"]
    - [Risk Analyst, "44000", "monitor each fund's exposure and report breaches"]
    - [Performance Data Analyst, "37500", "explain to clients where their returns came from"]
- name: Lumenfold Software
  location: Cambridge
  about: Our scheduling software runs in 400 laboratories around the world.
  sponsorship: Need a visa? We will sponsor you and help you to relocate.
  roles:
    - [Graduate Software Engineer, "45000", "pair with a mentor and release to customers in your first fortnight"]
    - [Junior Frontend Developer, "42000", "build accessible screens that scientists use all day"]
    - [Graduate QA Engineer, "36000", "automate the checks that guard each release"]
    - [Junior DevOps Engineer, "43000", "make deployments quick and uneventful"]
    - [Associate Product Manager, "44000", "interview users and decide what we build next"]
    - [Principal Software Engineer, 95-110k, "set the technical direction of five teams"]
- name: Brightloom Digital
  location: Manchester
  about: We are an agency of forty that designs websites and campaigns for consumer brands.
  roles:
    - [Digital Marketing Executive, "27000", "plan and measure search and social campaigns"]
    - [Junior UX Designer, "30000", "turn user interviews into prototypes"]
    - [Junior Graphic Designer, "26500", "create identities and launch material"]
    - [Junior Copywriter, "26500", "write everything from headlines to help pages"]
    - [Junior Web Developer, "31000", "build fast shopfronts for independent retailers"]
    - [Marketing Data Analyst, "32000", "show clients which campaigns paid for themselves"]
- name: Cindermoor Security
  location: Cheltenham
  about: We defend hospitals and utilities against cyber attacks.
  sponsorship: Because of security clearance rules, we are unable to sponsor visas.
  roles:
    - [Graduate Cyber Security Analyst, "35000", "investigate alerts in our operations centre"]
    - [Junior Penetration Tester, "37000", "test clients' systems and explain how to fix them"]
    - [IT Support Analyst, "27000", "keep 200 colleagues and their equipment working"]
    - [Threat Data Analyst, "36000", "spot patterns in millions of network events"]
- name: Tidewright Engineering
  location: Bristol
  about: We design pumps and flood barriers for coastal towns.
  sponsorship: This role is eligible for Skilled Worker sponsorship.
  roles:
    - [Graduate Mechanical Engineer, "34500", "take a pump from sketch to test rig"]
    - [Graduate Civil Engineer, "34000", "design sea walls and supervise their construction"]
    - [Graduate Manufacturing Engineer, "33500", "shorten build times on our assembly line"]
    - [Graduate Electronics Engineer, "35000", "develop the sensors that trigger our barriers"]
- name: Stonecrop Infrastructure
  location: Birmingham
  about: We build roads, railways and schools throughout the Midlands.
  roles:
    - [Graduate Civil Engineer, "33000", "set out and inspect works on a new tram line"]
    - [Graduate Quantity Surveyor, "32000", "price changes and agree subcontractors' accounts"]
    - [Assistant Project Manager, "35000", "coordinate the handover of two primary schools"]
    - [Graduate Structural Engineer, "33500", "check the design of bridges and temporary works"]
    - [Senior Quantity Surveyor, 62-70k, "run the finances of a £90 million contract"]
- name: Aerolith Systems
  location: Derby
  about: We make lightweight structures for aircraft and satellites.
  sponsorship: Sponsorship will be considered for exceptional candidates.
  roles:
    - [Graduate Aerospace Engineer, "36000", "analyse wing components and prove them on the test bench"]
    - [Graduate Manufacturing Engineer, "34000", "bring new composite parts into production"]
    - [Graduate Embedded Software Engineer, "38000", "write control software for deployable solar panels"]
    - [Graduate Buyer, "31000", "find and assess suppliers of specialist materials"]
- name: Verdanta Pharma
  location: Oxford
  about: We develop medicines for rare lung conditions.
  sponsorship: We offer visa sponsorship and a relocation allowance.
  roles:
    - [Graduate Chemist, "34000", "synthesise and purify candidate compounds"]
    - [Clinical Research Associate, "38000", "monitor trial sites and protect the quality of their data"]
    - [Graduate Chemical Engineer, "37000", "scale a process from the bench to the pilot plant"]
    - [Graduate Data Scientist, "42500", "look for early signs of response in trial data"]
- name: Helixbrook Laboratories
  location: Cambridge
  about: We run diagnostic tests for clinics and research groups.
  roles:
    - [Laboratory Scientist, "30000", "prepare samples and run sequencing assays"]
    - [Trainee Biomedical Scientist, "28000", "complete your registration portfolio in haematology"]
    - [Research Assistant, "31000", "validate a new test for antibiotic resistance"]
    - [Laboratory Technician, £13.80 per hour, "keep instruments calibrated and reagents stocked"]
- name: Oakhollow Retail
  location: Nottingham
  about: We sell homeware from 140 shops and online.
  roles:
    - [Graduate Management Trainee, "32000", "lead a shop floor team within your first year"]
    - [Graduate Marketing Executive, "30000", "plan seasonal campaigns with our buyers"]
    - [Customer Data Analyst, "33500", "work out what keeps loyalty members coming back"]
    - [HR Graduate, "30000", "rotate through recruitment, reward and employee relations"]
    - [Finance Graduate, "32000", "track the profit of each range while you study for CIMA"]
- name: Larkspur Media
  location: London
  about: We publish three magazines and a daily news podcast.
  roles:
    - [Trainee Journalist, "27000", "find and file stories for the business desk"]
    - [Editorial Assistant, "26500", "take features from commission to final proof"]
    - [Assistant Producer, "29000", "book guests and edit the morning episode"]
    - [PR Executive, "28500", "win coverage for our investigations"]
    - [Graduate Sales Executive, "£28,000 plus commission", "sell advertising and sponsorship packages to brands"]
- name: Fernhaven Insurance
  location: Cardiff
  about: We insure two million homes, cars and pets.
  sponsorship: International graduates are welcome, and we can sponsor a Skilled Worker visa.
  roles:
    - [Graduate Actuary, "38000", "price policies and set reserves while you take your exams"]
    - [Claims Data Analyst, "34500", "find the delays in our claims process"]
    - [Junior Business Analyst, "33500", "write the requirements for our new claims portal"]
    - [Graduate Software Developer, "36000", "build the services behind instant quotes"]
- name: Wrenfield Logistics
  location: Milton Keynes
  about: We move 300,000 parcels a day through nine depots.
  sponsorship: You must be able to work in the UK without sponsorship.
  roles:
    - [Graduate Operations Manager, "33000", "run a shift of sixty people at our main hub"]
    - [Supply Chain Analyst, "32000", "plan vehicle capacity for the Christmas peak"]
    - [Reporting Analyst, "30000", "give each depot a daily view of its performance"]
    - [IT Service Desk Analyst, "26000", "support the scanners and systems that our drivers use"]
- name: Eastmere Health NHS Foundation Trust
  location: Norwich
  about: We run two hospitals and community services for 600,000 people.
  sponsorship: Applications from people who require Skilled Worker sponsorship are welcome.
  roles:
    - [Newly Qualified Nurse, "£31,049 to £37,796", "care for patients on a surgical ward, with a year of preceptorship"]
    - [Mental Health Nurse, "£31,049 to £37,796", "support adults at home after a hospital stay"]
    - [Foundation Pharmacist, "31049", "rotate through the dispensary and the wards"]
    - [Rotational Physiotherapist, "£31,049 to £37,796", "work in stroke, respiratory and outpatient teams"]
    - [Assistant Psychologist, "27485", "run assessments and groups under supervision"]
    - [Junior Doctor, "44439", "join the acute medical team with weekly teaching"]
    - [Graduate Healthcare Manager, "31049", "help shorten waits for outpatient appointments"]
    - [Information Analyst, "£31,049 to £37,796", "report on waiting lists and bed use"]
- name: Westerby Learning Trust
  location: Sheffield
  about: Our eleven schools teach 7,000 pupils in South Yorkshire.
  roles:
    - [Primary Teacher (ECT), "32916", "teach a Year 3 class with a mentor next door"]
    - [Teacher of Mathematics, "£32,916 to £45,352", "teach Years 7 to 11 in a department of nine"]
    - [Teacher of Science, "£32,916 to £45,352", "teach practical science in new laboratories"]
    - [Teaching Assistant, "£24,800 pro rata", "help small groups to catch up in reading"]
- name: Greyfriar Property Partners
  location: London
  about: We value, let and design commercial buildings.
  roles:
    - [Graduate Property Surveyor, "33000", "inspect and value offices on your way to chartership"]
    - [Part 1 Architectural Assistant, "28000", "draw up the conversion of a Victorian warehouse"]
    - [Graduate Town Planner, "32000", "prepare planning applications and meet residents"]
- name: Calderwyn Borough Council
  location: Halifax
  about: We provide local services to 210,000 residents.
  roles:
    - [Graduate Policy Officer, "31500", "brief councillors on housing and transport"]
    - [Newly Qualified Social Worker, "35200", "support children and families with a protected caseload"]
    - [Assistant Planning Officer, "30000", "assess householders' applications"]
    - [Performance Analyst, "32000", "publish the figures that show how services are doing"]
- name: Mosswater Environmental
  location: Belfast
  about: We survey rivers, peatland and former industrial sites.
  roles:
    - [Graduate Environmental Consultant, "28000", "sample soil and water and write up what you find"]
    - [Graduate Ecologist, "27000", "survey habitats ahead of restoration projects"]
    - [Graduate Sustainability Consultant, "29500", "measure clients' emissions and plan reductions"]
- name: Saffron Row Hospitality
  location: York
  about: We run The Juniper Rooms, a hotel and conference venue inside the city walls.
  roles:
    - [Events Coordinator, "26500", "run weddings and conferences for up to 300 guests"]
    - [Social Media Executive, "25500", "film and publish the life of the hotel"]
- name: Acme Engineering
  location: Glasgow
  about: We machine precision parts for ships and trains.
  roles:
    - [Graduate Mechanical Design Engineer, "32000", "draw and test gearbox components"]
    - [Graduate Production Engineer, "31000", "reduce scrap on our five-axis machines"]
    - [Operations Data Analyst, "30000", "track machine use and delivery times"]
- name: Redwick Recruitment
  location: Liverpool
  about: We place engineers and accountants with employers in the North.
  roles:
    - [Graduate Recruitment Consultant, "£26,000 plus commission", "build your own desk of clients and candidates"]
    - [Business Development Executive, "27000", "open conversations with new employers"]
- name: Lanternlight Arts Foundation
  location: Brighton
  about: We bring theatre and music to schools and care homes.
  roles:
    - [Fundraising Officer, "27500", "write grant applications and thank our donors"]
    - [Events Assistant, "25000", "help to stage our summer festival"]
    - [Communications Officer, "28000", "tell the stories of the people we work with"]
- name: Tallowgate Labs
  location: Remote
  about: We are a start-up of twelve building budgeting tools for students.
  sponsorship: Unfortunately we don't hold a sponsor licence.
  roles:
    - [Junior Full Stack Developer, 35-40k, "own features from database to screen"]
    - [Product Data Analyst, 33-38k, "design experiments and tell us which ones worked"]
    - [Junior Product Designer, 32-36k, "make saving money feel simple"]
- name: Hollin Court Chambers
  location: Leeds
  about: We are a set of forty barristers in criminal, family and civil practice.
  roles:
    - [Pupil Barrister, "30000", "shadow two supervisors, then take your own cases"]
    - [Legal Assistant, "25000", "research points of law and prepare papers for court"]
- name: Northmoor Constabulary
  location: Carlisle
  about: We police a county of market towns and national park.
  sponsorship: We are not able to sponsor visas for police officer posts.
  roles:
    - [Graduate Police Officer, "31200", "train on response and neighbourhood teams for two years"]
    - [Crime Data Analyst, "30500", "map offences so that patrols go where they are needed"]
- name: Ashgrove Institute
  location: London
  about: We are an independent think tank working on skills and employment.
  roles:
    - [Research Assistant, "30000", "review evidence and interview employers"]
    - [Policy Analyst, "34000", "write reports that ministers and journalists read"]
    - [Assistant Economist, "35000", "model the effects of changes to the minimum wage"]
