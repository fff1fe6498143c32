# Lower-case words and phrases that reading relies on.

salutations: ["dear ", to whom it may concern]
sign_offs:
  [yours sincerely, yours faithfully, yours truly, sincerely, kind regards, best regards, warm regards, regards,
   best wishes, respectfully, many thanks]

# Found beside a name, and not part of it.
document_title_words:
  [curriculum, vitae, vitæ, cv, resume, résumé, name, full, of, email, e-mail, phone, mobile, address,
   linkedin, github]

# Written by an employer, not by a candidate.
advert_phrases:
  [we are looking for, we're looking for, we are seeking, we are hiring, we offer, you will, you'll, how to apply,
   to apply, closing date, about the role, about us, about you, the ideal candidate, the successful candidate,
   job description, person specification, equal opportunit, apply now, applicants, per annum]

education_terms:
  [university, college, school, sixth form, bsc, msc, beng, meng, llb, phd, bachelor, master's, degree, a level,
   a-level, gcse, btec, diploma]

# A table column's title starts with one of these, and a section heading does not.
table_column_titles: [year, date, duration, grade, percentage, marks, cgpa, gpa, result, institut, board, employer]

# A line that ends with one of these continues on the next line.
connectives:
  [a, an, the, and, or, of, in, "on", at, to, for, with, by, from, using, including, across, into, as, via, through,
   over, within, that, "&"]

# Capitalised, these start a new statement, as does any word that ends in "ed".
statement_openers:
  [Built, Wrote, Led, Ran, Made, Won, Took, Taught, Gave, Grew, Cut, Set, Sold, Drove, Kept, Met, Dealt, Held, Spoke,
   Brought, Oversaw, Undertook, Rebuilt, Rewrote, Put, Did, Was, Responsible, Duties, Any, The, This, My, Good, Able,
   Strong, Excellent, Proficient, Manage, Support, Assist, Provide, Work, Lead, Develop, Maintain, Prepare, Serve,
   Ensure, Create, Help, Handle, Deal]

# Parts of font names.
bold_font_markers: [bold, black, heavy, demi, cmbx, sfbx, sfsx, cmssbx, -medi, -bd]
icon_font_markers: [awesome, icons, icomoon, octicon, glyphicon, marvosym, webding, emoji, materialsymbols, phosphor]
bullet_font_markers: [wingding, dingbat]

# For a ligature glyph with no character. The first stem that fits decides; otherwise it is "fi".
ligature_stems:
  ffi: [offic, effici, effica, suffici, diffic, traffic, affili, staffing, griffi]
  ffl: [offline, offload, raffle]
  ff: [effect, effort, staff, offer, differ, afford, affair, affect, buff, coffee, cardiff, sheffield, offs, tariff,
       scaffold, suffer, handoff, kickoff]
  fl: [flow, fluen, fluid, flex, flask, flect, flict, flag, flight, floor, fleet, flat, flutter, flas, flood, leaflet,
       flake, flix, flyer]

# Typesetters that break words at syllables. Other programs break only at a hyphen that the author typed.
hyphenating_producers: [tex, typst, dvipdf]
