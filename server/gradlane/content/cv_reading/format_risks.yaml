columns:
  title: More than one column
  advice: Some screening software reads straight across the page and mixes your columns together. One column is safest.
tables:
  title: Laid out in a table
  advice: Some screening software reads table cells out of order. Use tab stops to line up your dates instead.
text_boxes:
  title: Text boxes
  advice: Screening software often skips text boxes altogether. Move that text into the main body of the page.
header_only_contact:
  title: Contact details only in the header or footer
  advice: Screening software often ignores page headers and footers. Put your e-mail address and phone number under your name.
link_only_email:
  title: E-mail address only in a link
  advice: A link's address is lost when your CV is printed or pasted into a form. Write the address out in full.
photo:
  title: Photo or picture
  advice: Screening software can't read pictures, and UK employers don't expect a photo on a CV.
tracked_changes:
  title: Tracked changes or comments
  advice: We read your CV as if every change were accepted, but an employer would see them. Accept the changes and delete the comments.
cover_letter:
  title: Cover letter in the same file
  advice: We left the letter out of your score. Send it as a separate file unless the employer asks for one document.
