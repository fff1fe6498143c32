# Skills by kind. The fields are described in analysis/matching/skills.py.
transferable:
  Communication: {aliases: [communicator, communicating, communicated, interpersonal skills, explained]}
  Teamwork:
    aliases:
      [team work, team player, team working, teamworking, collaboration, collaborated, collaborating,
       in a team, team of, group project, team project, worked with, working with]
  Problem solving: {aliases: [problem solver, solving problems, solve problems, solved, resolved]}
  Leadership:
    aliases: [led, team leader, team lead, captain, captained, chaired, president]
    implies: [Teamwork]
  Organisation:
    aliases: [organisational skills, organised, organising, coordinated, co-ordinated]
    ambiguous_terms: [Organisation]
  Time management: {aliases: [prioritisation, prioritising, prioritised, deadline]}
  Attention to detail: {aliases: [detail-oriented, eye for detail, accuracy]}
  Presentation skills:
    aliases: [presentation, presented, presenting, public speaking, pitched, gave talks]
    implies: [Communication]
  Research: {aliases: [researched, researching, dissertation], implies: [Analytical thinking]}
  Analytical thinking: {aliases: [analytical, critical thinking, analysed, analysing]}
  Report writing: {aliases: [wrote reports, written reports, writing reports, word report, page report]}
  Customer service:
    aliases:
      [customer care, customer support, customer-facing, served customers, serving customers,
       customer queries, customer enquiries, customer complaints, customer satisfaction]
    implies: [Communication]
  Negotiation: {aliases: [negotiated, negotiating, influencing, persuasion]}
  Commercial awareness: {aliases: [business acumen, commercial acumen, commercially aware]}
  Adaptability: {aliases: [adaptable, resilience, resilient]}
  Creativity: {aliases: [creative thinking, idea generation]}
  Decision making: {aliases: [sound judgement]}
  Mentoring: {aliases: [mentored, mentor, coaching, coached, trained new], implies: [Communication]}
  Conflict resolution:
    aliases: [de-escalation, de-escalated, mediation, complaint handling, conflict management]
  Empathy: {aliases: [compassion, compassionate, active listening, empathetic]}
  Numeracy: {aliases: [numerate, numerical skills, cash handling]}
  Confidentiality: {aliases: [confidential]}
language:
  French: {ambiguous_terms: [French]}
  German: {ambiguous_terms: [German]}
  Spanish: {ambiguous_terms: [Spanish]}
  Italian: {ambiguous_terms: [Italian]}
  Portuguese: {ambiguous_terms: [Portuguese]}
  Polish: {ambiguous_terms: [Polish]}
  Welsh: {ambiguous_terms: [Welsh]}
  Mandarin: {aliases: [cantonese]}
  Japanese: {ambiguous_terms: [Japanese]}
  Arabic: {}
  Hindi: {}
  Urdu: {}
  Punjabi: {}
  Bengali: {}
  British Sign Language: {aliases: [bsl]}
