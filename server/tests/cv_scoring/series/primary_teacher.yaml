target_role: primary school teacher (ECT)
weak: |
  # contact
  Megan Pryce
  Exeter | megan.pryce@example.com
  # summary
  I love kids and have wanted to teach from a young age. I am bubbly, patient and a real people person.
  # experience
  School placements	2025 - 2026
  - Helping in the classroom
  - Did some lessons when the teacher was out
  - I had to do marking and displays etc
  # education
  PGCE, University of Exeter	2025 - 2026
  English degree	2022 - 2025
average: |
  # contact
  Megan Pryce
  Exeter | 07700 900444 | megan.pryce@example.com
  # summary
  Trainee teacher completing a PGCE, with placements in two primary schools. I am committed to helping every child to succeed and am looking for my first teaching post.
  # experience
  Trainee Teacher, Year 4, Alder Primary	Jan 2026 - Jun 2026
  - Planned and taught lessons in English and maths
  - Marked books and gave feedback to pupils
  - Attended staff meetings and parents' evening
  Trainee Teacher, Year 1, St Anne's	Sep 2025 - Dec 2025
  - Taught phonics to small groups
  - Assisted with school trips and displays
  # education
  PGCE Primary with QTS, University of Exeter	2025 - 2026
  BA English, 2:1, University of Kent	2022 - 2025
  # skills
  Lesson planning, communication, first aid
strong: |
  # contact
  Megan Pryce
  Exeter | 07700 900444 | megan.pryce@example.com
  # summary
  Early career teacher with QTS and placements across Key Stages 1 and 2, whose strength is early reading. Seeking a class of my own in a Devon primary school.
  # experience
  Trainee Teacher, Year 4, Alder Primary	Jan 2026 - Jun 2026
  - Planned and taught a fractions unit after which almost the whole class met the expected standard
  - Adapted every lesson for pupils with EHCPs, working with the SENCo on visual timetables
  - Settled a lively class with consistent routines, and my mentor shared them with the year group
  - Reported a safeguarding concern promptly, so the family received early help
  Trainee Teacher, Year 1, St Anne's	Sep 2025 - Dec 2025
  - Ran daily phonics catch-up, and every child in the group went on to pass the screening check
  - Used exit questions to regroup children each morning and close gaps the same week
  - Started a story club that parents asked the school to keep
  # education
  PGCE Primary with QTS, University of Exeter	2025 - 2026
  BA (Hons) English, 2:1, University of Kent	2022 - 2025
  Dissertation on picture books and early literacy
  # skills
  Systematic synthetic phonics, maths mastery, assessment for learning, behaviour management, paediatric first aid
