# Word classes for finding who did what in an answer. Each list is comma-separated.
determiners: a, an, the, my, our, your, his, her, their, its, this, these, those, each, every, some, any, another, both, no, all
subject_pronouns: i, we, he, she, they, it, you, nobody, everyone, everybody, someone, somebody, there, people
object_pronouns: me, us, him, her, them, it, myself, ourselves, himself, herself, themselves, itself, everyone, everything, something, anything, nothing, anyone, one
prepositions: >-
  of, in, on, at, to, for, with, from, by, about, into, onto, over, under, between, through, during, against,
  without, within, across, around, among, towards, toward, per, than, as, like, near, behind, beyond, via, except
particles: up, down, out, off, back, away, together, here, along
coordinators: and, but, or, so, then
subordinators: >-
  because, if, when, while, whilst, although, though, unless, until, till, since, before, after, once, whether,
  that, which, who, whose, what, where, why, how, whereas, whatever, whenever, whoever, as, than, case
modals: would, will, could, should, might, may, can, must, shall
auxiliaries: am, is, are, was, were, be, been, being, have, has, had, do, does, did
adverbs: >-
  not, never, also, then, first, just, still, always, usually, often, normally, generally, sometimes, really,
  actually, basically, probably, simply, quickly, immediately, eventually, finally, personally, already, even,
  only, now, soon, later, definitely, honestly, very, quite, too, more, most, much, again, straight, therefore,
  maybe, perhaps, carefully, politely, calmly, privately, genuinely, initially, instead, gently, quietly, ever,
  well, yes, yeah, ok, okay, oh, anyway, however, otherwise, afterwards, rather, obviously
hesitations: um, umm, uh, uhh, er, erm, ah, hmm, mm
# By the first word of a filler phrase: the preceding words that give it its ordinary meaning.
literal_filler_contexts:
  like: i, we, they, you, would, not, also, really, look, looks, looked, feel, felt, seem, seems, seemed, words, things, something
  kind: the, that, this, what, a, any, some, every, one, same
  sort: the, that, this, what, a, any, some, every, one, same
  you: if, do, did, as, when, where, until, once, let
numbers: >-
  two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, fifteen, twenty, thirty, forty, fifty,
  sixty, seventy, eighty, ninety, hundred, thousand, million, billion, percent

# Verbs that describe a state or an opinion, so "I <verb>" is not an action.
stative_verbs: >-
  be, have, do, think, believe, feel, know, want, like, love, enjoy, hate, hope, guess, suppose, mean, need,
  seem, remember, forget, prefer, wish, care, mind, understand, learn, realise, realize, get, become, live,
  tend, consider, admire, appreciate, end, face, struggle, panic, hear, see, lose, leverage, utilise, demonstrate
# Verbs whose object is often a clause without "that", as in "I knew she was right".
reporting_verbs: >-
  think, believe, feel, know, say, tell, realise, realize, notice, find, see, hope, guess, suppose, mean, show,
  suggest, explain, learn, decide, remember, suspect, agree, admit, discover, hear, assume, worry, promise, check,
  confirm, understand, ensure, sure, wish, turn
# Nouns that are often followed by a clause without "that", as in "the way I work".
clause_head_nouns: >-
  thing, things, way, time, one, ones, part, something, everything, anything, reason, moment, place, person,
  area, feeling
# Function words that can still be the last word of a clause.
clause_endings: you, there, people, this, around, through, over, all, both, someone, did
# Adverbs that open the next clause more often than they close the last.
sentence_adverbs: usually, hopefully, maybe, perhaps, honestly, obviously, normally, sometimes, even, only
# Phrases that belong to the clause after them.
clause_openings: >-
  after that, afterwards, later, after this, in the end, since then, from this, from that, these days, now, next time,
  looking back, as a result, for example, for instance, anyway, eventually, finally, at first, otherwise,
  however, hopefully, honestly, luckily, unfortunately, last year, last month, last term, last summer, last week,
  the next day, next day, one day, by the end, in future, meanwhile, immediately, at the end, that evening,
  that night, that afternoon, the next morning, next morning, the next year, this year, either way, first, maybe, overall, also, apparently, originally

# Phrases that start a sentence wherever the word before them can end one.
sentence_openings: >-
  that is why, this is why, what i took, what i learned, what i learnt, the risk is, the catch is, the danger is,
  the trade off is, the downside is, the benefit is, the problem was, the problem is, the result was, the lesson was,
  for example, for instance, looking back, since then, it taught me, it showed me, that is exactly
# A phrase that ends in one of these, such as "on placement", more often opens a clause than closes one.
setting_nouns: >-
  placement, internship, university, uni, degree, dissertation, thesis, job, project, projects, module, year, term,
  masters, course, society, experience, treasurer, captain, president, secretary, volunteer, shift, january, february,
  march, april, june, july, august, september, october, november, december, christmas, summer

# Action verbs in their base form. A word after "I" or "we", or one ending in -ed, need not be listed.
verbs: >-
  accept, acknowledge, adapt, arrive, disturb, expire, receive, happen, reach, serve,
  collapse, complain, cook, shout, attach, load, pack, add, adjust, advise, agree, aim, alert, allocate, allow, analyse, answer,
  apologise, apply, approach, arrange, ask, assess, assign, attend, avoid, book, borrow, brief, calculate, call,
  cancel, carry, challenge, change, chase, check, clarify, clean, close, collect, compare, complete, confirm,
  consult, contact, continue, convince, copy, correct, count, cover, create, decide, decline, delegate, deliver,
  design, develop, discover, discuss, divide, document, draft, drop, email, encourage, ensure, escalate,
  establish, estimate, explain, fill, finish, fix, flag, focus, follow, gather, handle, help, identify, ignore,
  improve, include, inform, inspect, introduce, investigate, invite, involve, join, label, link, list, listen,
  log, look, manage, map, measure, mention, message, monitor, move, negotiate, note, notice, offer, open, order,
  organise, pass, pause, persuade, phone, pick, plan, post, practise, prepare, present, print, prioritise,
  promise, propose, provide, pull, raise, rank, reassure, recheck, recommend, record, reduce, refer, refuse,
  remind, remove, repeat, replace, reply, report, request, research, resolve, respond, return, review, revise,
  save, schedule, search, share, show, solve, sort, start, stay, stop, study, submit, suggest, summarise,
  support, swap, switch, talk, test, thank, trace, track, train, try, turn, update, use, verify, visit, wait,
  walk, warn, watch, work
# Past tense: base form.
irregular_verbs:
  {ate: eat, became: become, began: begin, bought: buy, broke: break, brought: bring, built: build, came: come,
   cast: cast, caught: catch, chose: choose, cut: cut, dealt: deal, did: do, drew: draw, drove: drive, fell: fall,
   felt: feel, flew: fly, forgot: forget, fought: fight, found: find, froze: freeze, gave: give, got: get,
   grew: grow, had: have, heard: hear, held: hold, hid: hide, hit: hit, hung: hang, kept: keep, knew: know,
   laid: lay, learnt: learn, led: lead, left: leave, lent: lend, let: let, lost: lose, made: make, meant: mean,
   met: meet, overcame: overcome, oversaw: oversee,
   undertook: undertake, paid: pay, put: put, quit: quit, ran: run, rang: ring, read: read,
   remade: remake, rebuilt: rebuild, redid: redo, redrew: redraw, repaid: repay, reran: rerun, rewrote: rewrite, rose: rise,
   said: say, sang: sing, sat: sit, saw: see, sent: send, set: set, shook: shake, shot: shoot, shut: shut,
   slept: sleep, sold: sell, sought: seek, spent: spend, split: split, spoke: speak, stood: stand, stuck: stick,
   swam: swim, taught: teach, thought: think, threw: throw, told: tell, took: take, understood: understand,
   was: be, went: go, were: be, withdrew: withdraw, woke: wake, won: win, wore: wear, wrote: write}
# Words that the stemmer would merge with an unrelated one, such as "business" with "busy".
fixed_stems:
  {accountancy: accountancy, accountant: accountancy, accountants: accountancy, accounting: accountancy,
   business: business, businesses: business, engine: engine, engines: engine, experiment: experiment,
   experiments: experiment, findings: findings, hospitality: hospitality, improvise: improvise,
   improvised: improvise, international: international, marketing: marketing, marking: marking,
   materiality: materiality, productivity: productivity, reporter: reporter, reporters: reporter,
   trading: trading, universities: universities}
# Words that end in -ed and are not past tenses.
non_past_words: need, speed, feed, bed, red, shed, seed, indeed, succeed, exceed, proceed, hundred, detailed, limited, mixed, tired, bored, excited, interested, scared
# Base forms that double their last letter before -ed.
doubling_verbs: cancel, drop, flag, label, log, map, plan, refer, stop, submit, swap

# Written without the apostrophe, so that "don't" and "dont" are read alike.
contractions:
  {im: i am, ive: i have, id: i would, weve: we have, hes: he is, shes: she is, hed: he would,
   theyre: they are, theyve: they have, theyd: they would, theyll: they will, youre: you are, youve: you have,
   youd: you would, thats: that is, theres: there is, whats: what is, whos: who is, dont: do not,
   doesnt: does not, didnt: did not, cant: can not, cannot: can not, couldnt: could not, wont: will not,
   wouldnt: would not, shouldnt: should not, isnt: is not, arent: are not, wasnt: was not, werent: were not,
   havent: have not, hasnt: has not, hadnt: had not, dunno: do not know, idk: i do not know,
   gonna: going to, wanna: want to, cos: because, coz: because, kinda: kind of, sorta: sort of}
# These are other words without their apostrophe.
apostrophe_contractions:
  {i'll: i will, it's: it is, it'd: it would, it'll: it will, we're: we are, we'd: we would, we'll: we will, she'd: she would,
   she'll: she will, he'll: he will}

# Restored when a transcript is rewritten.
capitalised_words: >-
  I, I'd, I'm, I've, I'll, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, Mondays, Fridays,
  Saturdays, Sundays, January, February, April, June, July, August, September, October, November, December,
  Christmas, Easter, UK, NHS, AI, HR, CV, GP, GCSE, GCSEs, SQL, API, JSON, CEO, VAT, PhD, TV, Python, Java,
  JavaScript, PowerPoint, Instagram, TikTok, LinkedIn, YouTube, Facebook, WhatsApp, Google, Amazon, London,
  Manchester, Birmingham, Leeds, England, Scotland, Wales, Ireland, Europe, China, India, English, French,
  Spanish, German, Chinese, Ofsted, Brexit, Covid, IP, CPU, DNS, CT, MRI, ICU, CAD, SEO, CRM, Portugal, Spain,
  France, Germany, Italy, Bristol, Bradford, Liverpool, Sheffield, Glasgow, Edinburgh, Cardiff, Belfast, Nigeria,
  Pakistan, Poland, Tesco, Aldi, Lidl, Microsoft, Netflix, SENCO, OT, MSc, BSc, HTML, CSS, PDF
