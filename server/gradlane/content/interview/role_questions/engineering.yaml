mechanical_engineer:
  technical:
    - How would you choose a material for a part under repeated loading?
    - Explain the difference between stress and strain.
  situational:
    - Your prototype fails a test a week before the design review. What would you do?
  competency:
    - Tell me about a design you improved after testing it.
  commercial_awareness:
    - How is electrification changing the market for mechanical engineering?
civil_engineer:
  technical:
    - What factors decide the type of foundation for a building?
    - How would you reduce the embodied carbon of a structure?
  situational:
    - You find that work on site does not match the drawings. What would you do?
  competency:
    - Tell me about a design project in which you had to solve an unexpected problem.
  commercial_awareness:
    - Why do large infrastructure projects so often exceed their budgets?
electrical_engineer:
  technical:
    - Why is electricity transmitted at high voltage?
    - How would you find the fault in a circuit board that does not power up?
  situational:
    - You are asked to work on equipment that may not be isolated. What would you do?
  competency:
    - Tell me about a circuit or system you designed and tested.
  commercial_awareness:
    - What challenges does renewable generation create for the electricity industry?
chemical_engineer:
  technical:
    - What changes when a process is scaled up from the laboratory to a plant?
    - What is a HAZOP study for?
  situational:
    - A reactor's temperature starts to drift above its normal range. What would you do?
  competency:
    - Tell me about a time you made a process more efficient.
  commercial_awareness:
    - How do energy prices affect the UK process industries?
aerospace_engineer:
  technical:
    - Explain how a wing produces lift and why it stalls.
    - What are the trade-offs between composites and aluminium in an airframe?
  situational:
    - You find an error in a calculation that has already been signed off. What would you do?
  competency:
    - Tell me about a time you balanced competing requirements in a design.
  commercial_awareness:
    - What is the aviation industry's most realistic route to lower emissions?
manufacturing_engineer:
  technical:
    - How would you find the bottleneck on a production line?
    - Explain the difference between quality control and quality assurance.
  situational:
    - The scrap rate doubles on the night shift. What would you do?
  competency:
    - Tell me about a time you reduced waste in a process.
  commercial_awareness:
    - When is automation worth the investment for a manufacturer?
quantity_surveyor:
  technical:
    - How would you estimate the cost of a building at an early design stage?
    - What is a variation, and how is it valued?
  situational:
    - A subcontractor claims payment for work that you cannot verify. What would you do?
  competency:
    - Tell me about a time you kept a project within its budget.
  commercial_awareness:
    - How do rising material prices affect contractors on fixed-price contracts?
