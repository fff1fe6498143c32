# Lower-case words and phrases that reading relies on.

salutations: ["dear ", to whom it may concern]
sign_offs:
  [yours sincerely, yours faithfully, yours truly, sincerely, kind regards, best regards, warm regards, regards,
   best wishes, respectfully, many thanks]

document_titles: [curriculum vitae, curriculum vitæ, cv, resume, résumé]

# Written by an employer, not by a candidate.
advert_phrases:
  [we are looking for, we're looking for, we are seeking, we are hiring, we offer, you will, you'll, how to apply,
   to apply, closing date, about the role, about us, about you, the ideal candidate, the successful candidate,
   job description, person specification, equal opportunit, apply now, applicants, per annum]

education_terms:
  [university, college, school, sixth form, bsc, msc, beng, meng, llb, phd, bachelor, master's, degree, a level,
   a-level, gcse, btec, diploma]

# A line that ends with one of these continues on the next line.
connectives:
  [a, an, the, and, or, of, in, "on", at, to, for, with, by, from, using, including, across, into, as, via, through,
   over, within, that, "&"]

# Parts of font names.
bold_font_markers: [bold, black, heavy, demi, cmbx, sfbx, sfsx, cmssbx, -medi, -bd]
icon_font_markers: [awesome, icon, marvosym, dingbat, wingding, webding, glyphs, emoji, materialsymbols]

# Typesetters that break words at syllables. Other programs break only at a hyphen that the author typed.
hyphenating_producers: [tex, typst, dvipdf]
