# Lower case, without full stops. Countries and North American states come from ISO 3166 (pycountry).
uk_names:
  [uk, gb, gbr, united kingdom, united kingdom of great britain and northern ireland, great britain, britain,
   england, scotland, wales, northern ireland, gb-eng, gb-sct, gb-wls, gb-nir]

# Everyday names that ISO 3166 lacks.
foreign_names:
  [usa, america, uae, republic of ireland, eire, holland, russia, turkey, korea, czech republic, deutschland,
   españa, channel islands, hong kong sar, ivory coast]

# Foreign names and codes that also follow a UK town: postal areas, compass points, counties and towns.
ambiguous_names: [ni, se, sw, ne, nw, ec, wc, washington]
