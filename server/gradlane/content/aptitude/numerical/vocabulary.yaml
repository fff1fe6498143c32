instructions: >-
  Use the table or chart to answer each question. You may use a calculator and rough paper. The options are
  rounded, so choose the one closest to your answer.
# Labels have at most nine characters, so that five fit under a chart on a small phone.
cities: [Leeds, Bristol, Cardiff, Glasgow, Belfast, York, Derby, Exeter, Dundee, Norwich, Swansea, Bath]
departments: [Sales, Finance, Legal, Design, Support, Research, Logistics, Marketing]
products: [Desks, Chairs, Lamps, Shelves, Cabinets, Screens, Printers, Routers]
expenses: [Salaries, Premises, Software, Travel, Training, Energy, Insurance]
funds: [Alder, Birch, Cedar, Hazel, Maple, Rowan, Willow]
vehicles: [Van A, Van B, Van C, Van D, Van E]
# Units to the pound, in hundredths. The ranges overlap in size, so a misread row gives a plausible option.
currencies:
  - { name: Euros, min_rate: 110, max_rate: 124 }
  - { name: US dollars, min_rate: 125, max_rate: 142 }
  - { name: Swiss francs, min_rate: 105, max_rate: 122 }
  - { name: Canadian dollars, min_rate: 165, max_rate: 186 }
  - { name: Australian dollars, min_rate: 184, max_rate: 208 }
  - { name: Singapore dollars, min_rate: 160, max_rate: 178 }
