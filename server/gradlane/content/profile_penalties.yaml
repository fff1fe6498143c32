# The most that each check takes from a LinkedIn criterion, out of 100.
# Checks at 0 are suggestions. They complete the three fixes when a profile has fewer faults than that.
headline:
  missing_headline: 100
  cliches: 60
  untargeted_headline: 35
  headline_without_skills: 30
  unfocused_aim: 20
  long_headline: 20
  headline_result: 0
about:
  missing_about: 100
  keyword_list: 90
  cliches: 30
  summary_without_evidence: 30
  short_summary: 30
  untargeted_summary: 20
  summary_without_skills: 20
  long_summary: 20
  unfocused_aim: 15
  call_to_action: 0
experience:
  missing_profile_experience: 100
  few_outcomes: 35
  cliches: 30
  keyword_list: 30
  little_scale: 20
  thin_experience: 20
  duty_opening: 15
  assistance_opening: 10
  observation_opening: 5
  featured_work: 0
keywords:
  missing_core_skills: 45
  unevidenced_skills: 40
  missing_supporting_skills: 15
clarity:
  little_text: 100
  cliches: 80
  keyword_list: 60
  misspellings: 30
  negative_remarks: 25
  vague_wording: 20
  long_sentences: 15
  informal_wording: 10
