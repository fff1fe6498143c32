# Word lists for the checks on CV and profile wording. Matching ignores case and hyphens.

phrases:
  cliche:
    [hard working, hardworking, hard worker, team player, self-starter, self-motivated, highly motivated,
     go-getter, can-do attitude, positive attitude, think outside the box, thinking outside the box,
     thinks outside the box, outside-the-box, the extra mile, above and beyond, "110%", people person,
     people skills, perfectionist, bubbly, enthusiastic, passionate, passion for, results-driven,
     results-oriented, results-focused, detail-oriented, goal-oriented, goal-driven, solution-oriented,
     proven track record, fast learner, quick learner, eager to learn, willing to learn, keen to learn,
     own initiative, well under pressure, well in a team, strong work ethic, good communication skills,
     excellent communication skills, great communication skills, excellent communicator, all walks of life,
     hit the ground running, synergy, synergies, synergise, thought leader, thought leadership, visionary, guru,
     ninja, rockstar, rock star, wizard, game changer, game-changing, world-class, best-in-class, cutting-edge,
     value-add, add value, adding value, move the needle, paradigm, paradigms, disruptor, change-maker,
     changemaker, strategic thinker, forward-thinking, growth mindset, dynamic individual, dynamic professional,
     a dynamic, "dynamic,", ambitious, punctual, friendly person, outgoing, trustworthy, an asset to,
     fast-paced environment, fast-paced environments, at the end of the day, no i in team, leverage, leveraging,
     innovative solutions, impactful, next level, lifelong learner, enthusiast, evangelist, ever since i was,
     from a young age, strive for excellence, drive results, driving results, new challenges, new challenge, spearheaded, spearheading,
     transformative, transformational, strategic alignment, strategic initiatives, holistic growth, leveraged synergies,
     culture of excellence, operational excellence, commitment to excellence, seamless, seamlessly, mission-critical,
     core competencies, low-hanging fruit, actionable insights, deliver value, delivering value, drive value,
     drive growth, drive innovation, driving innovation, drive success, exceptional results, outstanding results,
     exceed expectations, exceeding expectations, trailblazer, seasoned, influencer, thrive in, thrives in,
     dedicated professional, motivated individual, driven individual, innovative thinker, maximise impact]
  unfocused_aim:
    [any opportunity, any opportunities, any job, any role, any position, any company, any kind of,
     consider anything, do anything, anything really, need a job, want a job, looking for a job, looking for work,
     a good company, give me a chance, grow as a person, open to opportunities, open to work, open to anything,
     new opportunities, foot in the door, unemployed, job seeker]
  negative_remark:
    [left because, left due to, left as, reason for leaving, had to stop, had to leave, was fired, was sacked,
     was dismissed, dropped out, i failed, not as good as, did not enjoy, didn't enjoy, did not like, didn't like,
     boring, unfortunately, no experience, not much experience, little experience, lack of experience,
     no nights, not very good]
  basic_it_skill:
    [good with computers, the internet, computer literate, computer skills, it literate, internet browsing,
     web browsing, use a computer, using computers]
  personal_detail:
    [date of birth, dob, d.o.b, "born:", born on, born in, place of birth, "age:", years old, year old, marital status,
     married, unmarried, divorced, "status: single", "gender:", "sex:", "religion:", "nationality:", "ethnicity:",
     national insurance, ni number, ni no, passport number, passport no, "dependants:", "children:", "health:",
     "height:", "weight:", non-smoker, father's name]
  outcome:
    [resulting in, resulted in, as a result, leading to, led to, so that, after which, which meant, now used,
     still used, still uses, now in use, used by, relied on, rolled out, ahead of schedule, under budget,
     within budget, ahead of target, above target, a day early, days early, weeks early, fell by, fell from, rose by,
     rose from, dropped by, down from, up from, sold out, promoted to, selected for, chosen for, shortlisted for,
     nominated for, named in, rated, ranked, first place, second place, published in, featured in, accepted by,
     signed off, with no errors, without errors, turned a, freeing, allowing, became, in time for,
     ", so", went from, went on to, entered production, went live, now sold, free of charge, before the deadline,
     went into production, put into production, went into use, went on sale]

# Phrases that a rewrite replaces. An empty replacement deletes the phrase.
replacements:
  vague_wording:
    various: "[number]"
    various different: "[number]"
    various other: "[number] other"
    numerous: "[number]"
    lots of: "[number]"
    loads of: "[number]"
    a lot of: "[how many or how much]"
    a variety of: "[number]"
    a number of: "[number]"
    a wide range of: "[number]"
    quite a few: "[number]"
    lots of things: "[what exactly]"
    various things: "[what exactly]"
    various tasks: "[which tasks]"
    various jobs: "[which tasks]"
    various different tasks: "[which tasks]"
    stuff: "[what exactly]"
    things: "[what exactly]"
    side of things: side
    and things like that: ""
    and so on: ""
    and stuff: ""
    etc: ""
    basically: ""
    on a day to day basis: daily
  informal_wording:
    uni: university
    mates: friends
    kids: children
    really good: valuable
    pretty good: good
    hopefully: ""
    gonna: going to
  misspelling:
    acheive: achieve
    acheived: achieved
    acheivement: achievement
    accomodate: accommodate
    adress: address
    alot: a lot
    analize: analyse
    assistent: assistant
    begining: beginning
    beleive: believe
    buisness: business
    bussiness: business
    calender: calendar
    cant: cannot
    collegues: colleagues
    comunication: communication
    commited: committed
    commitee: committee
    could of: could have
    costumers: customers
    definately: definitely
    detial: detail
    developement: development
    didnt: did not
    dissapointed: disappointed
    doesnt: does not
    dont: do not
    enviroment: environment
    excelent: excellent
    experiance: experience
    experince: experience
    familar: familiar
    goverment: government
    greatful: grateful
    independant: independent
    independantly: independently
    intrested: interested
    intresting: interesting
    knowlege: knowledge
    liase: liaise
    liased: liaised
    liasing: liaising
    maintainance: maintenance
    managment: management
    neccessary: necessary
    occured: occurred
    oppertunity: opportunity
    oportunity: opportunity
    persue: pursue
    persuing: pursuing
    proffesional: professional
    profesional: professional
    recieve: receive
    recieved: received
    recomend: recommend
    relevent: relevant
    responsable: responsible
    responsiblities: responsibilities
    resturant: restaurant
    seperate: separate
    should of: should have
    sucessful: successful
    succesful: successful
    succesfully: successfully
    sucessfully: successfully
    thier: their
    univeristy: university
    untill: until
    wasnt: was not
    wich: which
    would of: would have
    writting: writing

# Words that may precede the opening verb: "I was also responsible for", "Successfully launched".
opening_fillers:
  [i, was, am, have, been, also, my, main, key, daily, mainly, then, often, successfully, regularly, independently,
   personally, consistently, actively, jointly, co, re, currently]

# Sentences contain these words and keyword lists do not.
function_words:
  [a, an, the, of, to, in, for, with, by, "on", at, from, that, which, as, into, is, was, i, my, using, across, per]
determiners: [a, an, the, all, new, their, my, our, its, each, every]
# After a comma, other participles introduce a result (", ending the delays"). These introduce a method.
method_participles:
  [including, using, working, involving, covering, focusing, following, ensuring, during, making, taking, dealing,
   helping, assisting, supporting, providing, learning, gaining, developing, demonstrating, showing]
# A line with one of these is a full sentence, so a verb cannot simply be put in front of it.
sentence_words: [i, my, we, it, this, there, was, is, were, are]

number_words:
  [two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, fifteen, twenty, thirty, forty, fifty,
   hundred, hundreds, thousand, thousands, million, dozen, dozens, half, quarter]
# A number after one of these is a label, not a quantity: "Year 8", "Band 5".
number_labels: [year, band, stage, level, grade, tier, part, windows, office, microsoft, analytics, iso, phase, sage]

# Plural nouns that read naturally after "[number]".
countable_nouns:
  [accounts, applications, articles, bugs, calls, campaigns, candidates, cases, children, clients, colleagues,
   complaints, contracts, customers, documents, drawings, enquiries, events, experiments, features, files, guests,
   invoices, leases, lessons, members, orders, pages, patients, people, posters, posts, products, projects, pupils,
   queries, records, reports, residents, samples, sessions, staff, starters, students, suppliers, tenants, tests,
   tickets, users, videos, visitors, volunteers, workshops]

# The verb that a rewrite puts before a duty, by the duty's noun.
default_duty_verb: Handled
# This one also reads naturally before participles: "cleaning, stock rotation and serving customers".
participle_duty_verb: Took care of
duty_verbs:
  Produced: [reports, report, posts, content, drawings, newsletter, newsletters, minutes, presentations, designs]
  Carried out:
    [counts, checks, audits, inspections, tests, testing, research, analysis, surveys, experiments, calculations,
     observations, obs, assessments, maintenance]
  Managed: [team, budget, accounts, project, projects, rota, stock, inbox, website, diary, money, finances]
  Supervised: [children, staff, volunteers, pupils]
  Taught: [lessons, classes]
  Ran: [till, tills, bar, reception, events, sessions]
  Completed: [placements, placement, training, internship, course]
