# Word lists for the contact and education checks.

education:
  degree_title:
    [ba, bsc, b.sc, b.a, beng, b.eng, meng, m.eng, llb, ll.b, llm, bn, bnurs, bmid, bed, barch, bcom, b.com, bba,
     btech, b.tech, mtech, m.tech, b.e, bs, b.s, ms, m.s, ma, m.a, msc, m.sc, msci, mres, mphil, mba, mpharm, mchem,
     mphys, mmath, mbiol, mcomp, mbbs, mbchb, bds, bmus, bmedsci, bvsc, phd, ph.d, dphil,
     fda, fdsc, hnd, bachelor, bachelors, master of, masters, "master's", doctor of, hons]
  degree_class:
    ["2:1", "2:2", "2:i", "2:ii", "2.1", "2.2", 1st, first class, "first-class", "first)", "(first", ", first",
     ": first", upper second, lower second, second class, third class, distinction, merit, commendation, predicted,
     on track for, gpa, cgpa, "4.0", cum laude, unclassified, "average:", average of, average mark]
  # Awards that carry no class.
  unclassified_degree: [mbbs, mbchb, bds, bvsc, phd, ph.d, dphil]
  institution:
    [university, universität, université, universidad, college, institute, school of, business school, polytechnic,
     conservatoire, ucl, lse, kcl, soas, uwe, umist, imperial, iit, met]
  degree_detail:
    [module, modules, dissertation, thesis, project, projects, coursework, courses, elective, electives, research,
     specialising, specialism, prize, scholarship, awarded, placement, marks in, year abroad, portfolio]
  school_qualification: [a level, a levels, highers]
  in_progress: [predicted, expected, on track for, present, current, ongoing]

# Parts of an e-mail address that are nicknames, unless the user's name contains them.
informal_email_words:
  [xoxo, xx, babe, baby, sexy, hottie, princess, cutie, cute, crazy, party, gamer, boi, gurl, girl, big,
   cool, dude, ninja, beast, legend, killer, swag, queen, cheeky, sparkle, fluffy, lover, luv, footie, "4eva",
   "4life", "420", "666", "69"]

street_words: [road, rd, street, avenue, ave, lane, close, drive, row, way, crescent, terrace, court, grove, gardens, place]
