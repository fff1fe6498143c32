# The register's County column holds the unchanged prompts of web forms. A county
# that contains one of these words, or consists only of "county", is dropped.
county_placeholders:
  [applicable, billing, choose, none, "null", option, optional, options, other, province, required,
   select, selected, selection, state]

# An advert and the register often differ by these words alone, so the search for
# possible matches ignores them. The sponsor check itself never does.
generic_name_words:
  [and, co, company, corp, corporation, europe, gb, global, group, holdings, inc, international, llc,
   the, uk]
