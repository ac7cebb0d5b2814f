export function createRelocation(cause, percentage) {
  return {
    type: 'relocated',
    cause,
    location: { cfi: `epubcfi(/6/2!/4:${percentage})`, percentage },
  };
}
