# Corrections of common learners' errors. None of them changes a fact.

# Regular expression: replacement. Each matches whole words, in any case, and only wording that is always wrong.
phrases:
  (told|tell|asked|phoned|answered|contacted) to (?=(?:the|my|our|him|her|them|me)\b)(\w+): \1 \2
  (explain|explained|say|said) (me|him|us) (that|why|how|what): \1 to \2 \3
  (discuss|discussed|discussing) about(?= (?:the|my|our|it|this|that|how|what|why)\b): \1
  (depend|depends|depended) (?:of|from): \1 on
  (listen|listened|listening) (me|him|them|us): \1 to \2
  (I|we|he|she|they) accepted to: \1 agreed to
  I am agree: I agree
  I am not agree: I do not agree
  (I|we|he|she|they) was agree: \1 agreed
  (I|we|he|she|they) (come|came|go|went|arrive|arrived) always: \1 always \2
  I like more to ([\w ]+?) than to: I would rather \1 than
  my job is (keep|help|make|check|find): my job is to \1
  (ask|asked|know|explain) what is the (\w+)(?=[,.]| and| because): \1 what the \2 is
  (we|they) was: \1 were
  (?<!of )(?<!in )(?<!on )(?<!with )(?<!for )(our|my|their) (numbers|results|sales|marks|figures|errors|friends|parents|colleagues|teammates|customers) was: \1 \2 were
  (?<!of )(?<!in )(?<!on )(?<!with )(?<!for )(?<!to )people was: people were
  more (eas|bus|happ|sleep|angr|heav)y(?= than|[,.]): \1ier
  more (fast|cheap|quick|slow|strong|small|hard|clear|high|low)(?= than|[,.]): \1er
  more (better|worse|easier|faster|cheaper): \1
  (information|advice|feedback|equipment|homework|knowledge|software|furniture)s: \1
  childs: children
  bended: bent
  teached: taught
  catched: caught
  buyed: bought
  choosed: chose
  builded: built
  spended: spent
  (?:in|on) (?:the )?same time(?= I| we|[,.]): at the same time
  (in|with|for|at|on|is|was|use|used|almost) (same|latest)(?! day|-): \1 the \2
  (spent|spend|for|during) whole (day|night|week|weekend|month|summer|year|team|class): \1 the whole \2
  in (first|next|last) (night|visit|day|meeting)(?= I|,| her| his| we): on the \1 \2
  (escape|work|learn|finish) (quick|safe)(?=[,.]): \1 \2ly
  before to (ask|start|go|check|send|speak|answer|finish): before \1ing
  for (promote|improve|explain|prepare|find|make|get|learn) (the|a|my|our): to \1 \2
  by random: at random
  one time (?:per|a) (day|week|month|year): once a \1
  two times (?:per|a) (day|week|month|year): twice a \1
  during (two|three|four|five|six|\d+) (days|weeks|months|years): for \1 \2
  (for|after|in|within) (two|three|four|five|six|seven|eight|nine|ten) (minute|hour|day|week|month|year)(?=[,.]| (?:I|we|he|she|they|it|and|but|the|my|so)\b): \1 \2 \3s
  in my master(?= I|[,.]): during my master's
  (was|am|felt) little (?=\w+ed\b|nervous|angry|sad)(\w+): \1 a little \2
  (to|in|from) (UK|USA|NHS|EU)(?= and| I|[,.]): \1 the \2

# The nouns that get an article when a learner leaves it out: "the" for these, of which a scene has one...
definite_nouns: >-
  manager, supervisor, foreman, owner, boss, chef, director, committee, coordinator, lecturer, tutor, doctor,
  pharmacist, client, buyer, seller, supplier, machine, deadline, diary, laboratory, lab,
  library, kitchen, warehouse, ward, shelf, till, pub, professor, customer, patient, company
# ...and "a" for these.
indefinite_nouns: >-
  script, message, list, notebook, pencil, spreadsheet, sheet, chart, table, report, plan, schedule, checklist,
  template, survey, meeting, presentation, model, version, topic, group, team, competition, project, student,
  volunteer, worker, waiter, waitress, assistant, problem, mistake, solution, idea, question, example, discount,
  refund, distinction, prize, minute, whiteboard, form, price, beam, placement, internship, pharmacy, shop,
  restaurant, video, poster, photo, map, card, letter, seat, phone, fund, grandmother, job, case
# The words after which such a noun needs one.
article_contexts: >-
  in, on, at, for, with, from, into, as, and, but, because, when, so, then, make, made, write, wrote, create,
  created, build, built, got, send, sent, put, use, used, had, have, found, took, gave, give, told, asked, offer,
  offered, received, choose, spent, keep, kept, keeps, prepare, prepared, organised, was, is, to, me
adjectives: new, small, simple, short, empty, full, big, good, different, lower, higher, local, quick, clear, mini
# These make the article "the", whatever the noun.
definite_adjectives: same, next, wrong, latest, whole, first, second, main
# Correct without an article.
set_phrases: >-
  on placement, in question, on schedule, in form, on price, for example, as manager, as supervisor, as chef,
  as director, as coordinator, as tutor, on report, was patient, is patient, and patient
