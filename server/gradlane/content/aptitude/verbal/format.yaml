instructions: >-
  Use only the passage, not your own knowledge. Choose True if the statement is given in the passage or
  follows logically from it. Choose False if the passage contradicts it. Choose Cannot say if you would
  need more information to decide.
options:
  - id: 'true'
    label: 'True'
  - id: 'false'
    label: 'False'
  - id: cannot_say
    label: Cannot say
topics:
  - id: detail
    label: Finding detail
  - id: inference
    label: Drawing inferences
  - id: quantities
    label: Quantities and comparisons
  - id: cause_and_effect
    label: Cause and effect
  - id: scope
    label: Scope and conditions
  - id: fact_and_opinion
    label: Fact and opinion
