# Regular expressions over a lower-case job title. The first rule that matches decides, so "Senior Graduate
# Recruiter" is senior and "Graduate Project Manager" is entry level.
- seniority: unstated
  phrases:
    - lead generation
    - (assistant|pa|secretary) to
- seniority: senior
  phrases:
    - senior|snr|sr|principal
    - head of|director|chief|vice president|vp|head ?teacher
- seniority: entry
  phrases:
    - graduates?|grad|trainee|junior|jnr|entry.level|early careers?|assistant(?! professor)
    - intern|internship|placement|apprentice
    - newly qualified|ect|training contract|pupillage|foundation (year|doctor)
- seniority: senior
  phrases:
    - lead|leader|partner$|professor|matron|cto|cfo|ceo|coo
    - staff (\w+ )?(engineer|scientist|developer)
    - (solutions?|enterprise|data|cloud|software) architect
- seniority: experienced
  phrases:
    - manager|experienced|mid.level|supervisor|controller|ii|iii
