target_role: museum curator
weak: |
  # contact
  Ines Falk
  York | ines.falk@example.com
  # experience
  Gift shop	2024
  - Selling souvenirs
  - Helped out with lots of things
  # education
  History, University of York	2022 - 2025
  # skills
  Friendly, outgoing, works well under pressure
average: |
  # contact
  Ines Falk
  York | 07700 900666 | ines.falk@example.com
  # summary
  History graduate who has volunteered in a local museum for a year. I enjoy working with the public and would like a career in heritage.
  # experience
  Volunteer, Castle Museum	2024 - 2025
  - Welcomed visitors and answered their questions
  - Helped to catalogue objects in the store
  - Researched labels for a new display
  # education
  BA History, 2:1, University of York	2022 - 2025
  # skills
  Research, communication, Microsoft Office
strong: |
  # contact
  Ines Falk
  York | 07700 900666 | ines.falk@example.com
  # summary
  History graduate who has catalogued 1,100 objects and co-curated an exhibition on the city's chocolate workers. Seeking an assistant curator post in a social history museum.
  # experience
  Collections Volunteer, Castle Museum	2024 - 2025
  - Catalogued 1,100 objects to Spectrum standard, clearing a six-year backlog
  - Co-curated an exhibition that drew 9,000 visitors in its first summer
  - Researched the provenance of a disputed loan and presented the findings to the trustees, who agreed to return it
  - Recorded oral histories with twelve retired factory workers
  Tour Guide, Minster Walks	2023 - 2025
  - Led groups of up to 30 and was rated 4.9 out of 5
  - Wrote a family trail, now sold in the visitor centre
  # education
  BA (Hons) History, First, University of York	2022 - 2025
  Dissertation on women's work in the confectionery trade
  # skills
  Object handling, Axiell Collections, archival research, exhibition text, Excel
