# Phrases for analysis/adverts/sponsorship.py. Each is a regular expression over a lower-case sentence whose
# contractions are expanded ("can't" is "can not"). <name> stands for any phrase of that term, and " ... " for
# up to six words.

# Every `topic` phrase contains one of these. Text without one is not matched further, which speeds up imports.
topic_substrings: [sponsor, visa, permit, skilled worker, tier, cos, immigration, to work, and work, rights, authori]

terms:
  visa:
    - (?<!to )(?<!with )(?<!at )visa(?! (cards?|debit|credit|network|payments?|inc|europe|and mastercard))
    - visa(?= (sponsor|support|application|costs|fees|process))
    - visas|work(ing)? permits?|skilled worker|tier (2|two)|cos
  sponsorship:
    - sponsorships?|cos
    - sponsored (<visa>|route)
    - (visas?|work permits?|immigration)(,? (and|&|or) \w+)? (support|assistance|help)
  topic_word:
    - sponsor\w*|<visa>
  # The verb, when its object is a person, a visa or the job: "we sponsor Pride" is not an offer.
  sponsor_verb:
    - sponsor(s|ed|ing)?(?=\s*([^\w\s]|$))
    - sponsor(s|ed|ing)? (for|if|where|when|and|under|via|from|on|here|as|too|one|it|them)
    - sponsor(s|ed|ing)? ([\w'-]+ ){0,3}(<candidate>|<visa>|<role>|<overseas>)
  role:
    - roles?|posts?|positions?|vacanc(y|ies)|jobs?|opportunity|contract|grade|level
    - schemes?|programmes?|intake|cohort|internships?|placements?|apprenticeship
  this_role:
    - (this|these) (\w+ ){0,2}<role>
    - this one|here
  candidate:
    - candidates?|applicants?|applications?|graduates?|students?|nationals?|citizens?|hires?|trainees?
    - person|people|those|anyone|someone|individuals?|talent|you|joiners?|recruits?|employees?|workers?|staff
  overseas:
    - international(ly)?|overseas|foreign|non-uk|abroad|outside (of )?the uk
  need:
    - need(s|ing|ed)?|requir(e|es|ing|ed)|seek(s|ing)?|looking for|(reliant|dependent|rely|relying) on
  provide:
    - (offer|support|consider|cover|fund|assist|grant|assign|obtain|extend)(s|ed|ing)?
    - (provid|arrang|issu|handl|includ|facilitat|organis|secur|accommodat)(e|es|ed|ing)
    - pay|pays|paid|give|gives|given|takes? care of|sort(ed)?|apply for|take (on|over)|transfer|(move|switch) you
    - help(s|ing)? (with|you|<candidate>)
  employer:
    - we
    - (the|our) (company|firm|trust|university|employer|school|client|business|council|bank|practice|organisation)
  willing:
    - can|will|would|do|does|may|could
    - (able|happy|willing|prepared|glad|pleased|delighted|open|ready|proud|keen|committed|position|ability) to
  obstacle:
    - barrier|problem|obstacle|issue|bar|concern|worries|disadvantage|deal-?breaker|blocker|hurdle
  settled: [permanent, indefinite, unrestricted]
  right_to_work:
    - rights? to (live and )?work|work(ing)? (rights|authori[sz]ation)|(permission|eligib\w+|authori[sz]ed|entitled) to work
  experienced:
    - senior|experienced|qualified|managers?|managerial|leadership|lateral|existing|current|internal|other|specialist
  qualification:
    - exams?|qualifications?|stud(y|ies)|training|courses?|degrees?|masters?|master's|mba|msc|phd|tuition
    - chartership|chartered|memberships?|certifications?|accreditation|development|learning|clearance
    - acca|aca|cima|cipd|cfa|sqe|lpc|aat|rics|apc|cips

patterns:
  topic:
    - sponsor\w*|unsponsor\w*|<sponsorship>
    - <visa>
    - <right_to_work>

  # With one of these, "sponsor" has its immigration sense whatever else the sentence mentions.
  immigration:
    - <visa>|immigration|home office
    - <right_to_work>
    - <overseas> <candidate>
    - certificates? of sponsorship|sponsor(ship)? licen[cs]e|licen[cs]ed sponsor
    - work in the (uk|united kingdom)
    - <need> (\w+ )?sponsorship
    - sponsor\w* (\w+ ){0,3}(for|in|with|on) <this_role>

  other_sense:
    - (executive|project|programme|business|senior|corporate|clinical|trial|study|event|financial|academy|title|official|proud) sponsors?
    - sponsorship (packages?|deals?|sales|revenue|income|proposals?|rights|activations?|team|manager|agreements?|partners?|targets?|budgets?)
    - sponsor\w* ... <qualification>
    - sponsor\w* ... (events?|conferences?|charit(y|ies)|clubs?|festivals?|awards?|sports?|football|rugby|marathon|meetups?|community|donors?|exhibitors?)
    - (<qualification>|brand|sports?|events?|media|commercial|corporate|executive) sponsor\w*
    - (mentor(ing|ship)?|coaching|fundraising|advertising|donations|grants|partnerships|donors|exhibitors|stakeholders|partners|speakers|marketing),? (and |or )?sponsor\w*
    - sponsored (by|content|posts?|walks?|runs?)
    - (our|with|to|from|for|new|the) sponsors
    - (sell|selling|sold|find|win|raise|negotiate|identify|pitch|generate) (\w+ ){0,2}sponsor\w*

  job_duty:
    - (you|post ?holder|the role) (will|would) (also )?(be )?(support|manag|process|handl|administer|advis|assist|coordinat|oversee|prepar|maintain|monitor|issu|assign|lead|track|provid|help|guid|draft|run)(e|ing)? ... <topic_word>
    - ^(manag|process|administer|advis|assist|coordinat|oversee|prepar|maintain|monitor|issu|assign|track|handl|draft|provid|ensur)(e|ing)?(?! (is|and support))
    - (experience|knowledge|understanding|familiar(ity)?|expertise|background) (of|in|with) (\w+ ){0,3}<topic_word>
    - (responsible for|duties|responsibilities|the role involves)(?!.*\bown\b)
    - (advis|help|support|guid|assist)\w* (\w+ ){0,2}(clients|customers|employers|businesses|companies) ... <topic_word>
    - <topic_word> ... (to|for) (our )?(clients|customers|employers|businesses|companies)
    - <topic_word> (advice|rules|queries|enquiries|compliance|law|casework|records|team|officer|checks?)

  clause_boundary:
    - '[,;()]| [-–—] '
    - but|however|although|though|while|whilst|because|so that
    - (and|as|since|so) (?=we|you|no|there|this|sponsorship)

  negation:
    - not|no|nor|neither|never|none|without|nil|n/a|false|nothing|lack(s|ing)?(?! of an? (visa|work))|(decided|opted|policy) against
    - un(able|available|willing|successful|suitable|likely|supported)|in(eligible|sufficient|ability)|impossible
    - (exclud|preclud|prevent|prohibit|reject|declin|disregard|discount|refus|disqualif|fail)(e|es|s|ed|ing|y|ied)?
    - (rules?|ruled|screened|filtered|sifted|run) out|turn(ed)? (\w+ )?(down|away)
    - stopped|ceased|paused|suspended|withdrawn|withdrew|discontinued|revoked|ended|closed|frozen|on hold|lost
    - exhausted|used up|fully allocated|surrendered|lapsed|off the table|out of (the question|scope|reach)
    - (below|under|beneath|short of|less than) (the |a )?([\w'-]+ ){0,4}(threshold|minimum|going rate|salary|level)
    - too (low|short|small|junior|costly|expensive)|beyond (our|us|the)
    - outside (of )?(our|the) (?!uk|united)
    - unfortunately|regrettably|sadly|regret|sorry|afraid|wish we|if only|except|exempt|(an|the) exception|apart from|other than|rather than
    - '[❌✗✘]'

  # Negations that do not deny sponsorship. They are removed before the sentence is classified.
  harmless_negation:
    - (is |are |will )?(no|not an?|not be an?|never an?) <obstacle>
    - (do not|no) (need to |have to )?(worry|panic|be put off|hesitate|let (that|this|it) (stop you|put you off))
    - (at no|without( any)?|with no|no) (extra |additional )?(cost|charge|fees?|clawback)( to you)?
    - no (cap|limit|quota|restrictions?)
    - not only|not just|no matter|whether or not|with or without|(but )?not limited to
    - no (\w+ )?experience( is)?( (needed|required|necessary))?
    - (will|does|do|would|should) not (affect|count against|disadvantage|stop|prevent|exclude|hold (you )?back|rule (you )?out|discriminate|pay (a penny|anything|any|the|for))
    - (never|not) (be )?(turn(ed)? (\w+ )?(down|away)|reject(ed)?|ruled? out|disadvantaged|excluded)
    - (no need|not need|not have to|not necessary|not required to) ((?!sponsor)\w+ ){0,5}(<right_to_work>|visa(?! sponsor)|work permit|citizen|national|british)
    - (if|where|who|that) (\w+ ){0,2}(do|does|are|is) not (yet |already |currently )?(have|hold|possess|an? (uk|british)|eligible to work)
    - <candidate> without (the |an? )?(\w+ )?(<right_to_work>|visa(?! sponsor))

  # A negated clause before the topic refuses only when it is about the role or about applying for it.
  back_reference:
    - <this_role>
    - the (<role>|salary)
    - eligible|ineligible|qualify|threshold|going rate|criteria
    - (not|unable)( to| be)? (apply|considered|consider|accept|progress|proceed|shortlist|help|available|possible|offered)
    - ^\W*(not|unable)

  # Neither an offer nor, when negated, a refusal.
  uncertainty:
    - guarantee[ds]?(?! n?or)
    - (tell us|let us know|state|indicate|confirm|declare|specify|asks?|asked) ... (if|whether)
    - (may|might) or may not
    - not (all|every)

  # Sponsorship for other people or at another time, which is no offer.
  limitation:
    - previously|used to|in the past|until (recently|last|20\d\d)|formerly|last year
    - (hope|hoping|plan|planning|aim|intend|working|would (love|like)) to|in (the )?future|one day|if we could
    - rarely|seldom|hardly|(have|has) yet to
    - only|solely|exclusively
    - (some|certain|selected|many|most|several|a few) (of our )?(\w+ )?(<role>|teams|offices)
    - <topic_word>.*(but|though|however|whereas|yet) ... <this_role>
    - (although|while|whilst|though|despite) ... <topic_word>
    - (normally|usually|ordinarily|typically)
    - other (employers|companies|firms|teams|offices|<role>)|elsewhere

  # A refusal in any context, even beside a duty or a harmless negation.
  refusal:
    - (we|company|client|employer) (\w+ ){0,2}(not|unable) (able )?(to )?(<provide> ... visa sponsorship|sponsor (\w+ )?<visa>)
    - visa sponsorship (is|will|can) (\w+ )?(not (be )?(available|offered|provided|possible|considered)|unavailable)
    - (?<!with or )without ... sponsor(ship|ing|ed)?(?! (is|will be) (available|offered|provided))
    - (not|unable( to)?),[^,]+, (to )?(<provide> ... )?sponsor\w*
    - (?<!not )only ... (not|no) (need|require)
    - (must|should) not (need|require)
    - (must|should|will|need to) (\w+ ){0,2}(have|hold|possess) ... <settled>(,? (and )?\w+){0,2} <right_to_work>
    - <settled> (uk )?<right_to_work> ... (required|essential)
    - (?<!not )only ... (already|existing|current(ly)?) ... (<right_to_work>|<visa>)
    - (arrange|obtain|secure|responsible for|hold|have|need)\w* (\w+ )?(your|their) own (\w+ )?(<visa>|<right_to_work>)
    - (?<!not )(only|solely|exclusively) ... sponsor\w* ... <experienced>
    - sponsor\w* ... (only|solely|exclusively|reserved|limited|restricted) ... <experienced>
    - sponsor\w* ... <experienced> (\w+ ){0,3}only
    - sponsorship (is|will be) (\w+ )?(restricted|reserved|confined) (to|for)(?! <this_role>)
    - sponsor\w* ... (in|for) our (\w+ ){1,3}only
    - <need> ... <topic_word> ... (look elsewhere|refrain)
    - refrain ... <topic_word>
    - (non-|un)sponsor\w*

  offer:
    - <employer> ... <provide> ... (<sponsorship>|<visa>)
    - we .* and <willing> <provide> ... <visa>
    - (<employer>( have)?|<willing>|<overseas> <candidate> and) (\w+ly |also |often |now |still |even |consider )?<sponsor_verb>
    - (<willing>|offer to|option to) (\w+ly |also )?<provide> ... <sponsorship>
    - (offers|offering|provides|includes|including|comes? with|attracts|carries|supports) ... <sponsorship>
    - sponsors (\w+ ){0,2}(<visa>|<candidate>)
    - (<sponsorship>|<visa>) ... (available|offered|provided|on offer|included|arranged|supported|covered|sponsored|paid|reimbursed|funded|on us|taken care of)
    - <sponsorship> ... (possible|considered|given|granted|issued|assigned|an option|on the table|part of|comes with|comes as|guaranteed|obtained|discussed|yours)
    - (<sponsorship>|sponsors?)( \w+)?\W+(yes|true|[✓✔✅])
    - (be|are|is|get|fully|is a) sponsored
    - (eligible|qualif(y|ies)|suitable|considered|approved|open) (for|to) ... <sponsorship>
    - <this_role> ... (eligible|qualif(y|ies)) ... <visa>
    - (meets?|satisf(y|ies)) ... (requirements?|criteria|threshold) ... <sponsorship>
    - (option|possibility|potential|opportunity|offer|prospect) (of|for) ... <sponsorship>
    - (welcome|encourage|invite|accept|consider|open to|hear from)s? ... <need> ... <topic_word>
    - <need> ... <topic_word> ... (welcomed?|encouraged|considered|(can|may) (still )?apply|(eligible|free|invited) to apply)
    - <need> ... <topic_word> ... we (<willing> |are <willing> )?(<provide>|do so|help|have you covered)
    - <employer> ... sponsor ... (<willing>|and) (<provide>|use) (it|one|this|them|you|your)
    - (benefits?|perks|package|we offer|on offer|you (will )?get)\b.*<sponsorship>
    - (with|plus|and|full|\+|,) (full )?(uk )?<visa> sponsorship
    - with sponsorship (for|if|where|when)
    - ^(full |uk )*(<visa> )+<sponsorship>( (and|&|for|where|if) [\w ]+)?\.?$
    - (will|would|can) (receive|get|benefit from) ... <sponsorship>
    - <topic_word> ... we (are )?<willing> (sponsor|<provide>)
    - (be|are|is) (offered|given|provided|issued|granted|supported) ... (<sponsorship>|<visa>)
    - <visa> ... (obtained|secured|sorted) for you
    - we have (\w+ ){0,2}(certificates? of sponsorship|cos)

  # An offer made of a harmless negation, so it is looked for before those are removed.
  reassurance:
    - sponsorship ... (no|not (be )?an?) <obstacle>

  role_exception:
    - ^((however|unfortunately|sadly|but),? )?<this_role> ... (not (eligible|qualify|one of|included|covered|meet)|ineligible|excluded|an exception)
    - ^((however|unfortunately|sadly|but),? )?(we )?(can not|are unable to|are not able to|do not) (do so|offer (it|this|that|one)|extend (it|this|that))
    - ^((however|unfortunately|sadly|but|just),? )?((it|this|that) (is|does) )?not (\w+ )?(for|to|on) <this_role>
    - ^(however|unfortunately|sadly|but|just) ... not ... (graduates?|trainees?|interns?|<this_role>)
    - ^(graduate|entry.level|junior|trainee) <role> ... (not (eligible|qualify|included|covered)|ineligible|excluded)
    - ^(that|this|it) (has (now )?(ended|stopped|changed)|is no longer)|^we no longer do

  negative_reply:
    - ^(no|nope|none|n/a|false|unavailable|not (available|offered|provided|possible|eligible))\W*$
    - ^(no[,.;:]|not (for|at|this|on|in))
    - ^(unfortunately|sadly|sorry|regrettably|afraid|(we are|i am|i'm) (afraid|sorry))
    - ^(then |if so,? )?(we|it|this|that|you|please)( \w+)? (can|do|does|is|are|will) (not|unable)(?! (be )?(an? )?<obstacle>)

  positive_reply:
    - ^(yes|available|offered|provided|true|absolutely|of course|no problem)\W*$
    - ^yes[,.;:](?!.*\b(not|only|but|unable)\b)
    - ^(no problem\W+)?we (can|do|will)( help( with that)?| <provide> (it|one|that)( out)?( for you)?)?\W*$
    - ^we have (got )?you covered
