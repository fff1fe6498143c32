target_role: graduate software developer
weak: |
  # contact
  Tom Brandt
  Derby | tommy_gamer99@example.com
  # summary
  I have always loved computers and gaming. I am a quick learner and a team player looking for any role in tech where I can get my foot in the door.
  # experience
  Warehouse operative	2023
  Trent Freight
  - Picking and packing orders
  - Had to keep the aisles tidy
  Uni group project	2025
  - Worked on a website with some other people
  - Did a bit of the coding and fixed things
  # education
  Computing	2023 - 2026
  University of Derby
  # skills
  Computers, Java, HTML, Python, Microsoft Office, gaming
average: |
  # contact
  Tom Brandt
  Derby | 07700 900222 | tom.brandt@example.com
  # summary
  Computer science graduate with experience of web development from a summer internship. I enjoy solving problems and am looking for a junior developer position.
  # experience
  Software Intern, Lumen Labs	Jun 2025 - Aug 2025
  - Worked on the customer portal using React
  - Fixed bugs reported by the support team
  - Wrote unit tests for new features
  - Attended daily stand-ups and sprint reviews
  Warehouse Operative, Trent Freight	2023 - 2024
  - Picked and packed orders to daily targets
  - Responsible for checking deliveries and logging damaged stock
  # education
  BSc Computer Science, 2:1, University of Derby	2023 - 2026
  Modules included Databases, Networks and Software Engineering
  # skills
  Java, Python, JavaScript, SQL, Git
strong: |
  # contact
  Tom Brandt
  Derby | 07700 900222 | tom.brandt@example.com | github.com/tombrandt
  # summary
  First-class computer science graduate who shipped production TypeScript and Go during a year at a payments start-up. Seeking a back-end engineering job on a team that cares about reliability.
  # experience
  Software Engineer (placement), Lumen Labs	Jul 2024 - Jul 2025
  - Rewrote the refund endpoint in Go, taking median response time from 900 ms to 140 ms
  - Containerised six services and moved their builds to GitHub Actions; releases went from monthly to daily
  - Tracked down a race condition that had been charging some customers twice
  - Added contract tests that caught two breaking changes before they reached partners
  Lab Demonstrator, University of Derby	Sep 2025 - May 2026
  - Explained recursion and pointers to 40 first-years each week
  - Scripted the marking of exercises in Python, so feedback now arrives the same day
  # education
  BSc (Hons) Computer Science, First, University of Derby	2022 - 2026
  Final project (81%): a Raft-based key-value store
  # skills
  Languages: Go, TypeScript, Python, SQL
  Tools: PostgreSQL, Docker, AWS, Git, Linux
