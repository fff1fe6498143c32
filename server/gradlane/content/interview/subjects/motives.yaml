# What a motivational question asks about, apart from its sector.
employer:
  triggers: >-
    for us, join us, why us, with us, to us, chosen us, about us, our firm, our company, our organisation,
    our bank, our agency, our hospital, our values, our teams, our competitors, our size, this firm,
    this company, this school, this trust, this organisation, this ward, this department, work here, why here,
    pick us, choose us, send us, apply here, pick our, choose our, ours, rather than a competitor
  cues: >-
    your, you are, you have, you offer, here, the firm, the company, the only, i read, i visited, i met,
    i spoke, the school, the trust, the bank, open day, careers fair, website, scheme, programme, reputation,
    graduate, trainee, values, culture, clients, insight, i have used, blog, open evening, partners, intake,
    other firms, award, annual report, customer of, as a customer, they offer, them work, known for,
    stood out, impressed
  hints: >-
    you, firm, company, training, team, project, them, work on, apply, join, i went to, others, the other
future:
  triggers: >-
    five years, ten years, two years, three years, see yourself, ambition, long term, career goals,
    like to have achieved, hope to be, successful career, years from now, years time, career plan, aspirations,
    career going, a decade
  cues: >-
    by then, eventually, in time, longer term, long run, qualified, chartered, specialise, senior, my own,
    leading, become, progress, end up, aim, goal, one day, after that, would like to be, hope to be,
    like to have, hope to have, responsible for, mentoring, trusted, plan to, professional review, a team of,
    in charge, line manage, director, partner, promoted, promotion, chartership, exams, see myself,
    five years, years time, two years, be running, be leading, be managing
  hints: >-
    want, would like, hope, plan, i will, qualify, first, later, manager, expert, learn, years, running,
    managing, want to be
expectations:
  triggers: >-
    hope to gain, hope to get, hope to learn, hope to achieve, hoping to, want from, want out of,
    looking for in, look for in
  cues: >-
    want to learn, like to learn, hope, learn, training, mentor, feedback, gain, by the end, qualification,
    responsibility, rotation, exposure, confidence, i want, would like, looking for, somewhere, develop,
    like to have, trusted, exams, someone who, a manager, a place, culture, supportive, progression, grow,
    hands on, experience of, understand how, months in, tell me when, beyond that, care that
  hints: skill, experience, first, year, team, support, able, work, manager
degree:
  triggers: your degree, degree subject, your course, your studies, to study, your university, your subject
  cues: >-
    degree, study, module, course, dissertation, a level, university, lecture, subject, school, teacher,
    essay, lab, seminar, final year, second year, project, history, geography, maths, english, physics,
    chemistry, biology, economics, psychology, philosophy, languages, engineering, law, politics,
    final project, special subject, tutorial, coursework, placement year, taught me, trained me
  hints: chose, taught, learn, research, read, year
leaving:
  triggers: leave your, leaving, change career, changing career, career change, switch career
  cues: >-
    current, leave, move on, outgrown, next step, at the moment, my job, my role, my employer, years in,
    years at, no room, stay, grateful, change, no longer
  hints: now, learned, more, want, but, enjoyed, small
vacancy:
  is_open: true
  triggers: this role, this job, this position, this opportunity, this post, scheme, programme, apply
work_motive:
  is_open: true
  triggers: >-
    bring to this role, part of this job, take this job, hire you, pick you, motivates you, about yourself,
    this field, this career, line of work, looking for, interested in this, careers, choice of career,
    work experience, difference, do you expect, do this work
  cues: motivate, career, role
