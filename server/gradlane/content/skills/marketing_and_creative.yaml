# Skills by kind. The fields are described in analysis/matching/skills.py.
tool:
  Google Analytics: {aliases: [ga4, adobe analytics], implies: [Marketing analytics]}
  Google Ads: {aliases: [adwords], implies: [Paid advertising]}
  Semrush: {aliases: [ahrefs, search console, screaming frog], implies: [SEO]}
  Mailchimp: {aliases: [klaviyo, dotdigital], implies: [Email marketing]}
  Hootsuite: {aliases: [sprout social, meta business suite], implies: [Social media]}
  Content management systems: {aliases: [cms, drupal, squarespace, webflow]}
  WordPress: {implies: [Content management systems]}
  Shopify: {implies: [E-commerce]}
  Canva: {}
  Adobe Creative Cloud: {aliases: [adobe creative suite, adobe cc, adobe suite]}
  Photoshop: {aliases: [lightroom], implies: [Adobe Creative Cloud]}
  Illustrator: {aliases: [adobe illustrator], ambiguous_terms: [Illustrator], implies: [Adobe Creative Cloud]}
  InDesign: {implies: [Adobe Creative Cloud]}
  Premiere Pro: {aliases: [adobe premiere], implies: [Adobe Creative Cloud, Video editing]}
  After Effects:
    aliases: [adobe after effects]
    ambiguous_terms: [After Effects]
    implies: [Adobe Creative Cloud, Motion graphics]
  Final Cut Pro:
    aliases: [final cut, davinci resolve, avid media composer, capcut]
    implies: [Video editing]
  Figma: {aliases: [adobe xd]}
  Blender: {aliases: [cinema 4d, enscape, v-ray], ambiguous_terms: [Blender]}
  Qualtrics: {aliases: [surveymonkey], implies: [Survey design]}
practice:
  Campaign management: {aliases: [campaign, marketing campaign, campaign planning]}
  Digital marketing: {aliases: [online marketing]}
  Social media:
    aliases: [social media marketing, social media management, instagram, tiktok, community management]
  Content creation:
    aliases: [content marketing, content strategy, content calendar, created content, blog post, blog]
  Copywriting: {aliases: [wrote copy, wrote blog, web copy, ad copy, product description]}
  SEO: {aliases: [search engine optimisation, keyword research, organic traffic, organic search]}
  Paid advertising:
    aliases: [ppc, paid social, paid search, paid media, meta ads, facebook ads, pay-per-click]
  Email marketing: {aliases: [email campaign, e-mail marketing, e-mail campaign, newsletter]}
  Marketing analytics:
    aliases:
      [campaign reporting, campaign analysis, web analytics, conversion rate, click-through rate, open rate,
       engagement rate]
  Market research:
    aliases:
      [competitor analysis, competitor research, market analysis, consumer insight, customer insight,
       industry research]
    implies: [Research]
  Branding:
    aliases:
      [brand identity, brand guidelines, brand management, brand strategy, visual identity, rebrand,
       tone of voice]
  E-commerce: {aliases: [ecommerce, online store]}
  Public relations:
    aliases: [media relations, media coverage, press coverage, media list]
    ambiguous_terms: [PR]
  Press releases: {aliases: [press release, media release]}
  Media monitoring: {aliases: [coverage report]}
  Internal communications: {aliases: [corporate communications, communications strategy, communications plan]}
  Survey design: {aliases: [survey, questionnaire]}
  Quantitative research: {aliases: [quantitative methods, quantitative], implies: [Research]}
  Qualitative research:
    aliases: [focus group, thematic analysis, depth interview, semi-structured interview, qualitative]
    implies: [Research]
  Graphic design: {aliases: [visual design, logo design]}
  Typography: {aliases: [typesetting]}
  Layout design: {aliases: [page layout, editorial design, print design, artworking, print production]}
  Illustration: {aliases: [sketching, hand drawing]}
  Motion graphics: {aliases: [animation, motion design]}
  Photography: {aliases: [photo editing, retouching]}
  Video editing: {aliases: [post-production, edited videos]}
  Video production: {aliases: [filming, filmed, videography, camera operation, short film]}
  Audio production: {aliases: [podcast, audio editing, sound editing, radio production]}
  Production coordination: {aliases: [call sheet, production schedule, production management]}
  Scriptwriting: {aliases: [script writing, storyboarding, storyboard, screenwriting]}
  Storytelling: {aliases: [creative writing]}
  User research:
    aliases: [user interview, ux research, persona, journey mapping, user journey]
    implies: [Research]
  Usability testing: {aliases: [user testing, usability test]}
  Wireframing: {aliases: [wireframe, mock-up, mockup]}
  Interaction design:
    aliases: [ui design, ux design, user interface design, user experience design, ui/ux, ux/ui]
  Information architecture: {aliases: [card sorting]}
  Design systems: {aliases: [design system, component library]}
  News writing:
    aliases: [news story, news stories, news reporting, feature writing, feature article, byline]
  Interviewing: {aliases: [interviewed, conducted interviews]}
  Media law: {aliases: [defamation, editors' code]}
  Shorthand: {aliases: [teeline]}
  Fact-checking: {aliases: [fact-checked, fact check]}
  Editing: {aliases: [copy-editing, copyediting, sub-editing, edited, house style]}
  Proofreading: {aliases: [proofread, proof-reading], implies: [Attention to detail]}
  Publishing processes: {aliases: [manuscript, rights and permissions, editorial process]}
