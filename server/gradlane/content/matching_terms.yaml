# Word lists for finding skills and resolving role titles.

# UK spelling to US spelling, applied to parts of words.
us_spellings:
  isation: ization
  ised: ized
  ising: izing
  ysed: yzed
  ysing: yzing
  yse: yze
  elling: eling
  behaviour: behavior
  centre: center
  programme: program
  judgement: judgment
  moulding: molding
  analogue: analog

# An ambiguous term (R, Go, Excel) is a skill directly after or before one of these words.
preceding_skill_cues:
  [in, using, used, use, with, advanced, basic, intermediate, fluent, native, conversational, learning, learnt,
   learned, including, microsoft, ms, adobe, apache, languages, tools, technologies, software, skills]
following_skill_cues:
  [programming, developer, developers, development, engineer, code, language, script, scripts, package, packages,
   library, model, models, workbook, workbooks, macros, formulas, skills, service, services, microservice,
   microservices, app, apps, application, applications, api, backend, components, experience, basic,
   intermediate, advanced, beginner, fluent, native, conversational, speaker]
# Without its capital letter, a tool needs a stronger cue: "reports in excel".
lowercase_tool_cues: [in, using, use, used, advanced, basic]
# "Excel at" and "React to" are verbs.
following_non_skill_cues: [at, to, under, quickly, of, the]

# Phrases that contain a skill's term without meaning the skill. Most come from adverts' benefits and small print.
non_skill_phrases:
  [taught me, self-taught, led to, led by, curriculum vitae, pension scheme, life insurance, health insurance,
   medical insurance, dental insurance, national insurance, travel insurance, recruitment process,
   recruitment team, recruitment agency, safer recruitment, application deadline, training budget,
   learning budget, graduate training programme, disclosure and barring, enhanced disclosure, council tax,
   tax-free, structured induction, full induction, permanent contracts, fixed-term contracts]

# Words of a job title that state the level or the contract, not the occupation.
ignored_title_words:
  [graduate, grad, trainee, junior, jr, senior, intern, internship, apprentice, apprenticeship, placement, entry,
   level, newly, qualified, aspiring, student, scheme, programme, program, summer, role, job, position, a, an,
   the, of, in, and, for, band, uk]

# Spellings of title words that are compared as one.
title_word_spellings:
  advisor: adviser
  frontend: front end
  backend: back end
  fullstack: full stack
  cybersecurity: cyber security
  ecommerce: e commerce
  dev: developer
  counselor: counsellor
  comms: communications

# Occupations with no profile whose titles contain, or nearly spell, a title that has one.
unrelated_titles:
  [dental nurse, veterinary nurse, vet nurse, nursery nurse, sales assistant, tree surgeon, food runner,
   driving teacher, waiter, barista, plumber, painter, printer, trainer, grader, tailor, butcher, courier]
