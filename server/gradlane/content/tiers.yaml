# Monthly limits; null means unlimited. Each product_id is a subscription in App Store Connect.
free:
  product_id: null
  limits: { cvScans: 1, interviews: 1, tests: 3, reviews: 1 }
pro:
  product_id: app.gradlane.pro.monthly
  limits: { cvScans: 5, interviews: 10, tests: null, reviews: 3 }
premium:
  product_id: app.gradlane.premium.monthly
  limits: { cvScans: 20, interviews: 30, tests: null, reviews: 10 }
elite:
  product_id: app.gradlane.elite.monthly
  limits: { cvScans: null, interviews: null, tests: null, reviews: null }
