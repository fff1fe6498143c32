# What the user reads for each check, on a CV or a LinkedIn profile. {role} is their target role.

# Wording
cliches:
  title: Swap clichés for evidence
  reason: Anyone can claim this, so recruiters skip it. One real example is far more convincing.
misspellings:
  title: Correct the spelling
  reason: Many recruiters stop at the first mistake, because it suggests that your work goes out unchecked.
informal_wording:
  group: precision
  title: Keep the tone professional
  reason: Chatty wording makes good experience sound less serious than it was.
vague_wording:
  group: precision
  title: Replace vague words with facts
  reason: The reader can't picture this. Naming the task or the number shows how much you handled.
negative_remarks:
  title: Leave out the negatives
  reason: Apologies, conditions and reasons for leaving only plant doubts. Keep them for the interview, if asked.
keyword_list:
  title: Turn keywords into sentences
  reason: A string of keywords proves nothing. Recruiters want to see where you used each one and what came of it.

# Bullets
few_outcomes:
  title: Show what changed because of you
  reason: Too few of your points end in a result. Say what was faster, better, won or adopted because of your work.
little_scale:
  title: Add numbers to show scale
  reason: How many, how much or how often tells a recruiter the size of the job. An honest estimate is fine.
duty_opening:
  group: openings
  title: Turn duties into achievements
  reason: This reads like a job description. It says what you were meant to do, not what you got done.
assistance_opening:
  group: openings
  title: Say what your own part was
  reason: Helping or being involved could mean anything. Employers are hiring you, so name the part that was yours.
observation_opening:
  group: openings
  title: Show what you did, not what you saw
  reason: Being in the room isn't evidence of a skill. Add what you produced or did differently afterwards.
missing_action_verb:
  group: openings
  title: Start with an action verb
  reason: Recruiters skim the first word or two of each point. A verb such as “built” or “organised” makes them count.
first_person:
  group: openings
  title: Drop “I” from your bullets
  reason: UK CVs leave out “I” in bullet points, which puts the action first and saves space.
long_bullets:
  title: Break up long points
  reason: Anything past two lines tends to be skipped. Keep to one action and one result in each bullet.
short_bullets:
  group: depth
  title: Give short points more substance
  reason: A few words name a task but don't show how well you did it.
repeated_verb:
  title: Vary your opening verbs
  reason: When many points start with the same word they blur together, and your range is hidden.
duplicate_bullets:
  title: Remove the repeated point
  reason: The same line twice looks pasted in and uses space that could show something new.

# Experience
thin_experience:
  group: depth
  title: Say more about what you have done
  reason: There is little here to judge you on. Part-time work, volunteering, projects and society roles all count.
unrelated_experience:
  title: Link your experience to the role
  reason: Few of your points show skills that employers want for {role} roles. Coursework and volunteering count too.
undated_entries:
  title: Add the dates
  reason: Without dates, employers can't tell how recent this is, and their software may drop the entry.
oldest_first:
  title: Put the newest first
  reason: UK recruiters expect reverse date order, and many read only the first entry closely.
undescribed_entries:
  group: depth
  title: Describe this role
  reason: A title alone doesn't show what you can do. One or two bullets are enough.
crowded_entries:
  title: Trim this role to its best points
  reason: In a long list the strongest points get lost. Three to six bullets a role is plenty.
mixed_date_formats:
  title: Write dates one way
  reason: Some months are numbers and others are words. One format looks careful and is easier for software to read.
long_cv:
  title: Cut your CV to two pages
  reason: UK employers expect two pages at most from a graduate, unless the post is academic.

# Summary
short_summary:
  group: substance
  title: Say something specific about yourself
  reason: This is the first thing that gets read. Use it to say who you are, your best evidence and what you want next.
long_summary:
  group: substance
  title: Shorten your profile
  reason: Recruiters give it a few seconds. Three or four lines get read, and a long paragraph doesn't.
untargeted_summary:
  group: aim
  title: Name the role you want
  reason: This could have been written for any job. Saying that you want {role} work tells the reader to keep going.
unfocused_aim:
  group: aim
  title: Aim for one role, not any job
  reason: Employers want someone who has chosen their field. Being open to anything reads as having no reason to pick them.
summary_without_evidence:
  group: substance
  title: Back up your introduction with a fact
  reason: One concrete result or figure makes everything else that you say about yourself believable.
summary_without_skills:
  group: substance
  title: Mention your most relevant skills
  reason: Recruiters look here first for the skills that {role} roles need.

# Skills
missing_core_skills:
  group: coverage
  title: Add these skills if you have them
  reason: Employers screen {role} applications for these. Add only the ones that you could talk about at interview.
missing_supporting_skills:
  group: coverage
  title: Stand out with a few extra skills
  reason: These often appear as “desirable” in {role} adverts. Add any that you have really used.
unevidenced_skills:
  title: Back up your skills with examples
  reason: A listed skill is only a claim. It counts for much more when a point shows where you used it.
unlisted_skills:
  title: List the tools you have used
  reason: You mention these elsewhere, but someone skimming your Skills section would miss them.
generic_skills:
  group: specific_skills
  title: List specific skills
  reason: Nearly every applicant lists qualities like these. Tools, techniques and languages set you apart.
basic_it_skills:
  group: specific_skills
  title: Name the software you can use
  reason: Employers assume that you can use a computer. Say which programs you know and what you can do in them.
self_ratings:
  title: Replace skill ratings with examples
  reason: A mark that you gave yourself means little to a recruiter, and their software can't read stars or bars.
too_many_skills:
  title: Cut your skills list down
  reason: A very long list looks like padding and hides the skills that matter for {role} roles.
hidden_text:
  title: Remove the hidden text
  reason: It earned nothing here. Employers' software shows hidden words to the recruiter, who is likely to reject the CV.

# Education
missing_degree_title:
  title: Give your degree its full title
  reason: Employers and their software look for the award and the subject, such as BSc (Hons) Biology.
missing_degree_class:
  title: State your degree class
  reason: Many graduate schemes filter on it, and a blank is read as a low result. A predicted class is fine.
missing_institution:
  title: Name your university
  reason: Employers need to know where you studied so that they can check the award.
missing_degree_detail:
  group: degree_detail
  title: Add relevant modules or a project
  reason: Your degree is your biggest piece of recent work. Show the parts that matter for {role} roles.
missing_school_grades:
  title: Add your A level grades
  reason: Some graduate schemes still ask for them, and subjects without grades invite the reader to assume the worst.
education_narrative:
  group: degree_detail
  title: Give facts, not a story
  reason: Every student goes to lectures and meets deadlines. Use the space for marks, modules and projects.

# Contact
missing_email:
  title: Add your e-mail address
  reason: Most interview invitations arrive by e-mail.
link_only_email:
  title: Write your e-mail address out
  reason: It is only behind a link, so it disappears when your CV is printed or read by an employer's software.
informal_email:
  title: Use a professional e-mail address
  reason: It is one of the first things that a recruiter sees. An address made from your name is safest.
missing_phone:
  title: Add a phone number
  reason: Recruiters often ring to arrange an interview at short notice.
missing_profile_link:
  title: Add your LinkedIn or portfolio link
  reason: Many recruiters look you up. A link makes sure that they find the right person.
document_title:
  title: Use your name as the title
  reason: The reader knows that it's a CV. The top line is where they, and their software, look for your name.
personal_details:
  title: Remove personal details
  reason: UK CVs leave out age, marital status, nationality and the like. Employers mustn't weigh them, and they help identity thieves.
photo:
  title: Remove the photo
  reason: UK employers don't expect one, and some set aside CVs with photos to avoid bias.
street_address:
  title: Shorten your address
  reason: Your town or city is enough, and it keeps your home address off job boards.
references:
  title: Drop the references section
  reason: Employers ask for referees when they need them, so the space is better spent on your experience.

# Missing CV sections
missing_contact:
  title: Add your contact details
  reason: We found no e-mail address or phone number, so an employer couldn't invite you to interview.
missing_summary:
  title: Add a short personal profile
  reason: Three lines under your name tell a recruiter who you are and why you suit {role} roles.
missing_experience:
  title: Add an Experience section
  reason: It carries the most weight. Part-time work, placements, volunteering and society roles all count.
missing_education:
  title: Add an Education section
  reason: Graduate employers check your degree, its class and your dates before anything else.
missing_skills:
  title: Add a Skills section
  reason: Recruiters and their software look for this heading to check you against the advert.

# LinkedIn profile
missing_headline:
  title: Write a headline
  reason: It appears beside your name in every search, and decides whether a recruiter clicks.
untargeted_headline:
  group: aim
  title: Put your target role in your headline
  reason: Recruiters search by job title, and your headline is the line that they see in the results.
headline_without_skills:
  title: Add two or three skills to your headline
  reason: Skills in the headline tell a recruiter at a glance that you can do {role} work.
long_headline:
  title: Shorten your headline
  reason: Search results and phones cut it off after a line or two, so put the essentials first.
missing_about:
  title: Write an About section
  reason: It is the one place where you can say, in your own voice, what you offer and what you want next.
missing_profile_experience:
  title: Describe your experience
  reason: Recruiters look for proof here. Part-time work, placements, volunteering and projects all count.
little_text:
  title: Give recruiters more to read
  reason: There is too little here to get a sense of you. A few specific sentences are enough.
long_sentences:
  title: Split your long sentences
  reason: Most people read profiles on a phone, where a long sentence becomes a wall of text.
headline_result:
  title: Try a result in your headline
  reason: Most graduate headlines stop at a degree and some skills. One short result makes yours memorable.
call_to_action:
  title: Make the next step easy
  reason: A last line that says when you can start and how to reach you turns readers into messages.
featured_work:
  title: Show a piece of your work
  reason: A link to a project, article or portfolio lets a recruiter see the quality for themselves.
