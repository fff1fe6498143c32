# The Immigration Rules. The app shows the month of `as_of` beside these figures, so change it with them.
as_of: 2025-12-01

# Pounds a year. A job must also pay its occupation's going rate, which can be higher.
general_minimum_salary: 41700
new_entrant_minimum_salary: 33400
skilled_worker_url: https://www.gov.uk/skilled-worker-visa/your-job

graduate_route_months: 18
graduate_route_applications_from: 2027-01-01
graduate_route_url: https://www.gov.uk/graduate-visa
