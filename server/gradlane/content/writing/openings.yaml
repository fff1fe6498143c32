# Weak ways to open a bullet, and how to rewrite what follows them.
# `before_verb` applies when a verb follows: {base} and {past} are the remainder in that form.
# `before_noun` applies otherwise: {rest} is the remainder, {verb} suits its noun, and {text} is the whole bullet.
- kind: duty
  phrases:
    [responsible for, responsibility for, in charge of, accountable for, tasked with, duties included,
     duties include, duties involved, duties were, duties are, duties was, duties in this job are,
     duties consisted of, "duties:", responsibilities included, responsibilities include, responsibilities were,
     "responsibilities:", tasks included, tasks include, role involved, role involves, role included, role was to,
     job involved, job was to, this involved, asked to do, asked to, had to do, had to, have to, required to,
     expected to]
  before_verb: "{past}"
  before_noun: "{verb} {rest}"
- kind: duty
  phrases: [did, doing, do]
  before_verb: "{past}"
  before_noun: "{verb} {rest}"
- kind: duty
  phrases: [any other duties, other duties, general duties, various duties, ad hoc duties, various tasks]
  before_verb: "{past}"
  before_noun: "Took on [one extra task]"
- kind: assistance
  phrases:
    [helped with, helped out with, helped in, helping with, helping out with, help with, assisted with,
     assisted in, assisting with, assisting in, assist with, assist in, aided in, supported with,
     involved in helping out with, involved in helping with]
  before_verb: "[What you did yourself] to help {base}"
  before_noun: "[What you did yourself] to help with {rest}"
- kind: assistance
  phrases: [helped, helped to, helped out, helping, helping to, helping out, help to, assisted, assisting, assist]
  before_verb: "[What you did yourself] to help {base}"
  before_noun: "[What you did yourself] to help {rest}"
- kind: assistance
  phrases: [involved in, involved with, took part in, taking part in, participated in, part of]
  before_verb: "[What you did yourself] to help {base}"
  before_noun: "[What you did yourself] as part of {rest}"
- kind: assistance
  phrases: [supported the team, supported the team with, supported the team in]
  before_verb: "[What you did yourself] to help {base}"
  before_noun: "{text} by [what you did yourself]"
- kind: assistance
  phrases: [contributed to]
  before_verb: "[What you did yourself] to help {base}"
  before_noun: "[What you did yourself] for {rest}"
- kind: assistance
  phrases: [worked on, working on]
  before_verb: "{past}"
  before_noun: "[What you did yourself] on {rest}"
- kind: observation
  phrases:
    [attended, attending, shadowed, shadowing, watched, watching, observed, observing, sat in on, learnt, learned,
     gained experience, gained an insight, gained insight, gained an understanding, gained exposure, exposed to,
     got to, went to, went along, looked at, spent some time, spent time, spent a week,
     spent two weeks, spent a day, saw, signed up]
  before_verb: "{text}, then [what you did with what you learnt]"
  before_noun: "{text}, then [what you did with what you learnt]"
