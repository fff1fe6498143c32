- id: graphic_designer
  title: Graphic designer
  sector: creative
  synonyms: [Visual designer, Brand designer, Digital designer, Motion designer, Illustrator, Artworker]
  keywords: [graphic design, animator]
  exact_keywords: [designer]
  core_skills: [Graphic design, Photoshop, Illustrator, InDesign, Typography, Branding]
  supporting_skills:
    [Layout design, Figma, Motion graphics, Illustration, Photography, Client relationships, Social media,
     Creativity, Video editing]
  qualifications: [Graphic design, Illustration, Visual communication]

- id: ux_designer
  title: UX designer
  sector: creative
  synonyms:
    [Product designer, UI designer, UX researcher, User researcher, Interaction designer, Service designer]
  keywords: [ux, user experience, ui/ux]
  core_skills: [User research, Figma, Wireframing, Prototyping, Usability testing, Interaction design]
  supporting_skills:
    [Web accessibility, Design systems, Information architecture, HTML, CSS, Agile, Graphic design,
     Stakeholder management]
  qualifications: [Design, Human-computer interaction, Psychology]

- id: journalist
  title: Journalist
  sector: creative
  synonyms: [Reporter, News reporter, Broadcast journalist, Sub-editor]
  keywords: [journalism]
  core_skills: [News writing, Interviewing, Research, Editing, Media law]
  supporting_skills:
    [Shorthand, Fact-checking, Social media, SEO, Content management systems, Video editing, Audio production,
     Time management]
  qualifications: [Journalism, English, NCTJ]

- id: copywriter
  title: Copywriter
  sector: creative
  synonyms: [Content writer, Content editor, Technical writer, Content designer]
  keywords: [copywriting, writer]
  core_skills: [Copywriting, Content creation, Editing, Proofreading, SEO]
  supporting_skills:
    [Branding, Social media, Research, Content management systems, Email marketing, Storytelling,
     Campaign management]
  qualifications: [English, Creative writing, Journalism, Marketing]

- id: editorial_assistant
  title: Editorial assistant
  sector: creative
  synonyms: [Publishing assistant, Assistant editor, Proofreader]
  keywords: [publishing, editorial, editor]
  core_skills: [Editing, Proofreading, Publishing processes, Attention to detail, Administration]
  supporting_skills:
    [Copywriting, InDesign, Research, Scheduling, Content management systems, Market research,
     Microsoft Office, Fact-checking]
  qualifications: [English, Publishing, History]

- id: media_producer
  title: Media producer
  sector: creative
  synonyms: [Production assistant, Video editor, Videographer, TV researcher, Runner, Content producer]
  keywords: [producer, video production, tv production, film production]
  core_skills: [Video production, Video editing, Production coordination, Storytelling, Research]
  supporting_skills:
    [Premiere Pro, Audio production, Scriptwriting, Motion graphics, Photography, Social media, Budgeting,
     Risk assessment]
  qualifications: [Film, Media production, Television]

- id: architectural_assistant
  title: Architectural assistant
  sector: creative
  synonyms: [Architectural technologist, Interior designer, Landscape architect]
  keywords: [part 1 architect]
  exact_keywords: [architect, architecture]
  core_skills: [Architectural design, CAD, Revit, Technical drawing, Adobe Creative Cloud]
  supporting_skills:
    [SketchUp, Building regulations, BIM, Planning applications, Sustainability, Illustration,
     Site experience, Presentation skills]
  qualifications: [Architecture, RIBA Part 1]
