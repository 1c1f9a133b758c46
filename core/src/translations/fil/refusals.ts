export const refusals = {
  invalid_input: 'May mga detalyeng dapat ayusin.',
  not_json: 'Dapat JSON ang request.',
  bad_signature: 'Mali ang signature ng webhook.',
  code_wrong: 'Mali o expired na ang code. I-check ito, o humingi ng bago.',
  session_expired: 'Tapos na ang session mo. Mag-sign in ulit.',
  confirmation_required: 'I-confirm ito gamit ang PIN mo.',
  pin_wrong: 'Maling PIN. Natitirang subok: {{triesLeft}}.',
  pin_locked: 'Masyado nang maraming maling PIN. Subukan ulit paglampas ng {{until, moment}}.',
  biometrics_unknown: 'Hindi gumana ang biometrics sa phone na ito. Gamitin ang PIN mo.',
  not_allowed: 'Hindi ka pinapayagan dito ng may-ari ng account.',
  verification_pending: 'Vine-verify ka pa.',
  verification_required: 'Magpa-verify muna.',
  account_frozen:
    'Naka-freeze ang account na ito, kaya walang perang mailalabas. Kontakin ang support.',
  not_found: 'Hindi namin iyon makita.',
  identity_already_submitted: 'Nasa amin na ang detalye mo.',
  quote_expired: 'Expired na ang palitang iyon. Walang naipadala.',
  quote_used: 'Naipadala na iyon.',
  recipient_changed: 'Nagbago ang detalye ng recipient na ito. Walang naipadala.',
  not_cancellable: 'Hindi na pending ang padalang ito, kaya hindi na ito maka-cancel.',
  too_large: 'Sobrang daming data niyan para sa isang request.',
  too_many_recipients: 'Hanggang {{most}} recipient lang ang puwedeng i-save. Magbura muna ng isa.',
  too_many_plans: 'Hanggang {{most}} plano lang ang puwede. Magbura muna ng isa.',
  occurrence_over: 'Naipadala o nalaktawan na ito.',
  plan_changed: 'Nagbago ang planong ito, kaya walang naipadala. Buksan ito ulit.',
  case_answered: 'Naibigay na ang sagot na iyan sa case na ito.',
  too_late_to_report:
    'Puwedeng mag-report ng problema rito sa loob ng {{days}} araw. Kung mas luma, kontakin ang support sa Tulong.',
  amount_too_small: '{{minCents, usd}} ang pinakamababang puwedeng ipadala.',
  amount_too_large: '{{maxCents, usd}} ang pinakamalaking puwedeng ipadala nang minsanan.',
  insufficient_balance: 'Kulang ang balance ({{feeCents, usd}} ang fee).',
  daily_cap:
    'Lampas ito sa limit mo sa 24 oras. Makakapagpadala ka ng {{leftCents, usd}} ngayon, at higit pa paglampas ng {{freesAt, moment}}.',
  monthly_limit:
    'Kasama ang fee, lampas ito sa buwanang limit mo. {{leftCents, usd}} na lang ang natitira.',
  frozen_by_owner:
    'May-ari ng account ang nag-freeze sa card na ito, at siya lang ang makakapag-unfreeze.',
  card_not_ready: 'Ginagawa pa ang card na ito. Subukan ulit maya-maya.',
  plastic_exists:
    'May plastic card ka na, o may parating na. Isa lang ang puwede sa bawat pagkakataon.',
  card_cancelled: 'Kanselado na ang card na ito.',
  issuer_unavailable: 'Hindi namin makontak ang bangko ng card. Subukan ulit maya-maya.',
  family_full: 'Hanggang 5 miyembro lang ang isang account, kasama ka at ang mga bukas na invite.',
  invitation_expired: 'Expired na ang invite na ito. Humingi ng bago.',
  owner_stays: 'Hindi maaalis ang may-ari sa sarili niyang account.',
  request_answered: 'Nasagot na ang request na ito, o tapos na ang buwan nito.',
  proof_wrong: 'Hindi tugma ang petsa ng kapanganakan at ID number sa ibinigay mo sa amin.',
  reset_hold:
    'Kaka-reset lang ng PIN mo. Para ligtas ang pera mo, kailangan itong maghintay hanggang {{until, moment}}.',
  email_taken: 'May gumagamit na ng email na iyan.',
  leaving: 'Ipinabura mo na ang data mo, kaya hindi na ito puwede.',
  withdraw_first: 'I-withdraw muna ang {{leftCents, usd}} sa account mo.',
  balance_owed: 'Negative ang balance mo. Magdagdag muna ng {{owedCents, usd}}.',
  rates_unavailable: 'Hindi makuha ang palitan, subukan ulit',
  mail_unavailable: 'Hindi namin naipadala ang email. Subukan ulit maya-maya.',
  verification_unavailable:
    'Hindi namin naipasa ang detalye mo para masuri. Subukan ulit maya-maya.',
  too_many_requests: 'Masyado nang maraming subok. Subukan ulit paglampas ng {{until, moment}}.',
  https_required: 'Gumamit ng HTTPS.',
  not_in_that_state: 'Walang may ganyang id, o hindi ito puwede sa kalagayan nito.',
  contact_unconfirmed: 'Ilagay muna ang code mula sa payment partner namin.',
  challenge_over: 'Hindi na ito naghihintay ng code.',
  codes_locked:
    'Masyadong maraming code ang sinubukan o hiningi. Subukan ulit mamaya. Kung magpatuloy ito, i-reset ang PIN mo.',
  institution_unlisted:
    'Hindi pa kami makapagpadala sa bangko o wallet na ito. Humingi sa kanya ng ibang account.',
  account_number_unpayable:
    'Hindi kami makapagpadala sa account number na ganito kahaba. I-check ito sa kanya.',
  corridor_paused: 'Naka-pause muna ang padala sa currency na ito. Subukan ulit mamaya.',
  partner_unavailable: 'Hindi namin makontak ang payment partner namin. Subukan ulit maya-maya.',
  credit_too_large: 'Hanggang {{maxCents, usd}} lang ang puwedeng i-credit ngayon sa case na ito.',
  membership_ended: 'Wala ka na sa account na ito.',
  changed_elsewhere:
    'Kababago lang nito sa ibang device, kaya walang na-save. I-check ito at subukan ulit.',
  currency_changed:
    'Iba na ang currency na natatanggap ng recipient na ito. Walang naipadala. Ilagay ulit ang halaga.',
  needs_second_operator:
    'Ibang operator ang dapat mag-approve nito, gamit ang sarili niyang login.',
  case_credited: 'May credit na ang case na ito.',
  already_closed: 'Sarado na ang account mo.',
  too_many_open_requests: 'May {{most}} request ka nang naghihintay ng sagot. Bawiin muna ang isa.',
  plan_over_daily_cap:
    'Hindi maipapadala ang planong ito, dahil hanggang {{maxCents, usd}} lang ang puwede mong ipadala sa isang araw.',
  agreements_needed: 'Tanggapin muna ang mga kasunduan. Nasa Settings ang mga ito.',
  agreements_changed: 'Kababago lang ng isang kasunduan. Basahin ito at tanggapin ulit.',
  identity_refused:
    'Hindi ka mabibigyan ng account ng payment partner namin. Kontakin ang support kung sa tingin mo ay mali ito.',
  details_refused:
    'Hindi matanggap ng payment partner namin ang mga detalyeng ito. Hindi lahat ng bansa at state ay sakop nito. Kung tama ang mga ito, kontakin ang support.',
  card_refused:
    'Hindi ka naaprubahan ng bangko ng card. Gumagana pa rin ang iba sa account mo. I-check ang address mo sa Settings, o kontakin ang support.',
  name_unconfirmed: 'Iba ang pangalan ng account na ito sa bangko nila. Tiyaking tamang tao ito.',
  name_check_pending:
    'Chine-check namin ang pangalan sa bangko nila. Makakapagpadala ka kapag sumagot na ito.',
  account_invalid:
    'Hindi kilala ng bangko o wallet nila ang account na ito. I-check ang number sa kanila.',
  partner_refused: 'Hindi ito magagawa ng payment partner namin. Kontakin ang support.',
  amount_out_of_range: 'Masyadong maliit o malaki ang halagang iyon para sa ganitong pagbabayad.',
  problem_on_our_side: 'May problema sa panig namin, at naabisuhan na kami. Subukan ulit mamaya.',
  corridor_off: 'Hindi muna kami nagpapadala ng currency na ito.',
  bank_code_wrong: 'Hindi iyan ang code. Natitirang subok: {{triesLeft}}.',
  debits_stopped:
    'Nakahinto ang pagdaragdag mula sa bangko, dahil sinasabi ng bangko mo na may debit na hindi pinahintulutan.',
  bank_not_proved: 'Hindi pa magagamit ang bangkong ito.',
  debit_sent:
    'Naipadala na ito sa bangko mo. Pagdating nito, puwede mo itong i-withdraw nang libre.',
  too_many_banks:
    '{{most}} bangko ang puwede mong i-link bawat taon. Makakapagpadala pa rin ang bangko mo sa mga detalye mo sa Tumanggap.',
  debit_limit:
    'Hanggang {{leftCents, usd}} ang maidadagdag mo ngayon. {{dailyLimitCents, usd}} ang limit sa loob ng 24 na oras.',
  jar_not_empty: 'Kunin muna ang laman bago burahin ang alkansyang ito.',
  too_many_jars: 'Hanggang {{most}} alkansya lang ang puwede.',
  too_much_to_move: '{{maxCents, usd}} lang ang maililipat.',
  too_many_alerts: 'Hanggang {{most}} rate alert lang ang puwede. Magbura muna ng isa.',
  plan_too_costly: 'Umabot ito sa {{costCents, usd}}, lampas sa {{maxCents, usd}} na pinayagan mo.',
  plan_needs_code:
    'Humihingi ng code sa text ang mga patakaran sa Europa sa bawat padala, kaya hindi ito kusang maipapadala.',
  approval_over:
    'Nasagot na ang pagbiling iyon, o naubos na ang oras. Tingnan ang page ng tindahan bago magbayad ulit.',
  frozen_by_deputy:
    'Ni-freeze ng kahalili ang card na ito. Siya o ang may-ari ng account ang makakapag-unfreeze.',
  over_own_limit:
    'Higit iyan sa {{leftCents, usd}} na natitira sa sarili mong buwanang limit. Ang may-ari lang ang makakapagbigay ng higit.',
  cover_used: 'Bayad na ang bill na iyon.',
  recipient_linked: 'Naka-link na ang recipient na iyon sa ibang miyembro.',
  passkey_unknown: 'Hindi gumana ang passkey na iyon. Baka inalis na ito sa account mo.',
  too_many_passkeys: 'Hanggang {{most}} passkey lang. Mag-alis muna ng isa.',
  app_outdated:
    'Masyado nang luma ang bersyong ito ng app. I-update ito para magpatuloy. Hindi apektado ang pera mo.',
  unknown: 'Hindi iyon nagawa, at walang nabago. Baka makatulong ang pag-update ng app.',
};
