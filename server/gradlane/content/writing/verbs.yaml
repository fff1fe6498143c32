# Verbs that can open a bullet, in their base form. Other forms are derived by rule.
regular:
  [accelerate, achieve, adapt, address, administer, advise, advocate, allocate, analyse, analyze, answer, apply,
   appraise, arrange, assemble, assess, audit, automate, balance, benchmark, book, boost, brief, calculate,
   calibrate, campaign, capture, care, carry, chair, change, chase, check, clean, clear, close, coach, code, collaborate,
   collate, collect, communicate, compare, compile, complete, compose, conduct, configure, consolidate, construct,
   consult, contact, convert, cook, coordinate, correct, count, cover, create, curate, define, deliver,
   demonstrate, deploy, design, develop, devise, diagnose, direct, dispense, distribute, document, double, draft,
   earn, edit, educate, enable, encourage, engage, engineer, ensure, enter, escalate, establish, estimate,
   evaluate, examine, exceed, expand, explain, extract, face, facilitate, file, fill, film, fix, follow, gather,
   generate, greet, guide, halve, handle, help, host, identify, implement, improve, increase, inspect, install,
   integrate, interpret, interview, introduce, investigate, issue, launch, liaise, lift, load, look, lower,
   maintain, manage, mark, measure, mentor, merge, migrate, monitor, motivate, move, negotiate, open, operate,
   optimise, order, organise, organize, pack, perform, persuade, photocopy, photograph, pick, pilot, pitch, post,
   prepare, present, prioritise, process, produce, promote, propose, prototype, provide, publish, pull, raise,
   reassure, recommend, reconcile, record, recruit, redesign, reduce, refactor, repair, replace, replenish,
   report, represent, research, resolve, respond, restock, review, revise, save, schedule, screen, secure, select,
   serve, simplify, simulate, solve, sort, source, stack, streamline, summarise, supervise, support, survey, talk,
   test, tidy, trace, track, train, translate, triage, turn, tutor, update, upload, use, validate, verify, visit,
   visualise, volunteer, wash, water, welcome, wipe, work]

# Base form: [past, present participle].
irregular:
  beat: [beat, beating]
  bring: [brought, bringing]
  build: [built, building]
  buy: [bought, buying]
  catch: [caught, catching]
  choose: [chose, choosing]
  control: [controlled, controlling]
  cut: [cut, cutting]
  deal: [dealt, dealing]
  debug: [debugged, debugging]
  draw: [drew, drawing]
  drive: [drove, driving]
  feed: [fed, feeding]
  find: [found, finding]
  forecast: [forecast, forecasting]
  give: [gave, giving]
  grow: [grew, growing]
  hit: [hit, hitting]
  hold: [held, holding]
  input: [input, inputting]
  keep: [kept, keeping]
  label: [labelled, labelling]
  lead: [led, leading]
  log: [logged, logging]
  make: [made, making]
  map: [mapped, mapping]
  meet: [met, meeting]
  model: [modelled, modelling]
  oversee: [oversaw, overseeing]
  plan: [planned, planning]
  program: [programmed, programming]
  proofread: [proofread, proofreading]
  put: [put, putting]
  read: [read, reading]
  rebuild: [rebuilt, rebuilding]
  redraw: [redrew, redrawing]
  refer: [referred, referring]
  rewrite: [rewrote, rewriting]
  run: [ran, running]
  scan: [scanned, scanning]
  sell: [sold, selling]
  send: [sent, sending]
  set: [set, setting]
  ship: [shipped, shipping]
  shoot: [shot, shooting]
  show: [showed, showing]
  speak: [spoke, speaking]
  spend: [spent, spending]
  submit: [submitted, submitting]
  sweep: [swept, sweeping]
  take: [took, taking]
  teach: [taught, teaching]
  undertake: [undertook, undertaking]
  win: [won, winning]
  write: [wrote, writing]

# Participles that are usually nouns ("marketing materials"), so a rewrite keeps them unless an article follows.
noun_participles:
  [booking, briefing, building, coaching, coding, drawing, engineering, forecasting, meeting, modelling, opening,
   planning, programming, reading, reporting, scheduling, screening, shipping, testing, training]

# Verbs that state a change or a success, in any form and anywhere in a bullet.
outcome_verbs:
  [accelerate, achieve, adopt, approve, attract, avoid, award, beat, boost, commend, cut, decrease, double, earn,
   eliminate, enable, exceed, generate, grow, halve, improve, increase, lift, lower, outperform,
   praise, prevent, raise, recover, reduce, save, secure, shorten, treble, triple, win]
